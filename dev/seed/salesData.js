// By key: name, company, phone, email, address, type.
// prettier-ignore
const CONTACTS = {
  dana: ['Dana Whitfield', '', '(503) 555-0142', 'dana.whitfield@mail.example', '418 Alder St, Portland'],
  ridgeway: ['Ridgeway Renovations', '', '(503) 555-0163', 'projects@ridgeway.example', '92 Ridgeway Ave, Portland'],
  elmCourt: ['Elm Court Apartments', '', '(503) 555-0171', 'manager@elmcourt.example', '7 Elm Ct, Beaverton'],
  harborDental: ['Harbor Dental', '', '(503) 555-0128', 'frontdesk@harbordental.example', '1200 Harbor Dr, Portland'],
  tomas: ['Tomás Aguilar', '', '(971) 555-0134', 'tomas.aguilar@mail.example', '55 Fir Loop, Tigard'],
  willamette: ['Willamette Homes', '', '(503) 555-0119', 'build@willamettehomes.example', '310 River Rd, Milwaukie'],
  okafor: ['Grace Okafor', '', '(503) 555-0187', 'grace.okafor@mail.example', '2615 NE Knott St, Portland'],
  lindqvist: ['Erik Lindqvist', 'Lindqvist Bakery', '(503) 555-0156', 'erik@lindqvistbakery.example', '840 SE Division St, Portland'],
  chen: ['Mei Chen', '', '(971) 555-0149', 'mei.chen@mail.example', '19 Laurel Way, Lake Oswego'],
  brennan: ['Fiona Brennan', '', '(503) 555-0192', 'fiona.brennan@mail.example', '73 Cedar Hills Blvd, Beaverton'],
  patel: ['Nikhil Patel', 'Patel & Rowe Law', '(503) 555-0138', 'nikhil@patelrowe.example', '600 SW 5th Ave, Portland'],
  moreau: ['Hélène Moreau', '', '(971) 555-0161', 'helene.moreau@mail.example', '1408 Birch Ln, West Linn'],
  juniper: ['Juniper Coffee House', '', '(503) 555-0175', 'hello@junipercoffee.example', '3302 N Williams Ave, Portland'],
  kowalski: ['Peter Kowalski', '', '(503) 555-0123', '', '27 Orchard St, Gresham'],
  larkspur: ['Larkspur Primary School', '', '(503) 555-0180', 'facilities@larkspur.example', '950 Larkspur Rd, Hillsboro'],
  reyes: ['Isabel Reyes', '', '(971) 555-0168', 'isabel.reyes@mail.example', ''],
  sullivan: ['Owen Sullivan', '', '(503) 555-0151', 'owen.sullivan@mail.example', '66 Vista Ter, Portland'],
  yamamoto: ['Ken Yamamoto', '', '(503) 555-0197', 'ken.yamamoto@mail.example', '512 Maple Dr, Tualatin'],
  cascadeGlass: ['Cascade Glass', '', '', 'orders@cascadeglass.example', '', 'supplier'],
  northwestTimber: ['Northwest Timber', '', '(503) 555-0177', 'sales@nwtimber.example', '', 'supplier'],
  pacificStone: ['Pacific Stone & Tile', '', '(503) 555-0146', 'trade@pacificstone.example', '4100 NW Yeon Ave, Portland', 'supplier'],
  summit: ['Summit Hardware', '', '(503) 555-0132', 'accounts@summithardware.example', '88 Industrial Way, Clackamas', 'supplier'],
  voss: ['Lena Voss', 'Voss Architects', '(503) 555-0184', 'lena@vossarchitects.example', '1025 NW Couch St, Portland', 'other'],
  quinn: ['Quinn Electrical', '', '(971) 555-0126', 'dispatch@quinnelectrical.example', '', 'other'],
  foster: ['Ruth Foster', 'Foster Inspections', '(503) 555-0159', 'ruth@fosterinspections.example', '', 'other'],
};

// By contact key: description, quantity, notes.
const REQUIREMENTS = {
  ridgeway: [
    ['Frameless glass panel', '2', '10 mm toughened, 900 × 2000'],
    ['Site survey', '1', ''],
    ['Shower door with brushed nickel hinges', '1', 'Opens outward'],
  ],
  chen: [
    ['Oak shelving, per metre', '7.5', 'Alcoves either side of the chimney'],
    ['Window seat with storage', '1', 'Match the existing skirting'],
  ],
  brennan: [['Fitted wardrobe', '2', 'Sloped ceiling on the left']],
};

module.exports = {CONTACTS, REQUIREMENTS};
