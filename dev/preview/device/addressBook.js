import {getPermission, requestPermission} from './permissions';

// prettier-ignore
const CONTACTS = [
  ['Amara Okafor', '', '(503) 555-0161', 'amara.okafor@example.com', '2210 NE Knott St, Portland, OR'],
  ['Ben Lindqvist', 'Lindqvist Tile', '(503) 555-0162', 'ben@lindqvist-tile.example', '840 SE Clay St, Portland, OR'],
  ['Chloé Marchand', '', '(971) 555-0163', 'chloe.marchand@example.com', ''],
  ['Dana Whitfield', '', '(503) 555-0142', '', '418 Alder St, Portland, OR'],
  ['Eli Rosen', 'Rosen Property Care', '(503) 555-0165', 'eli@rosen-property.example', '77 SW Oak St, Portland, OR'],
  ['Farah Haddad', '', '(971) 555-0166', '', ''],
  ['Gus Petrakis', 'Petrakis Plumbing', '(503) 555-0167', 'gus@petrakis.example', '5120 N Lombard St, Portland, OR'],
  ['Hana Sato', '', '', 'hana.sato@example.com', '36 NW Irving St, Portland, OR'],
].map(([name, companyName, phone, email, address], index) => ({
  id: String(index + 1), name, companyName, phone, email, address,
}));

export const addressBook = {
  getPermission: async () => getPermission('contacts'),
  async readContacts() {
    const status = requestPermission('contacts');
    return {status, contacts: status === 'granted' ? CONTACTS : []};
  },
};
