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
    ['Frameless glass panel', '2', '10 mm tempered, 900 × 2000'],
    ['Site survey', '1', ''],
    ['Shower door with brushed nickel hinges', '1', 'Opens outward'],
  ],
  chen: [
    ['Oak shelving, per meter', '7.5', 'Alcoves either side of the chimney'],
    ['Window seat with storage', '1', 'Match the existing skirting'],
  ],
  brennan: [['Fitted wardrobe', '2', 'Sloped ceiling on the left']],
};

// A line is description, quantity, unit price and tax rate. `actions` follow the
// creation, and `ageDays` dates the quote that many days back.
const ACCEPTED = ['mark-sent', 'accept'];
const QUOTES = {
  elmCourt: {
    actions: ACCEPTED,
    ageDays: 41,
    lines: [
      ['Fire door, supplied and hung', '12', '640.00', '0.1'],
      ['Door closer and signage', '12', '85.00', '0.1'],
      ['Removal and disposal', '1', '480.00', '0'],
    ],
  },
  dana: {
    actions: ACCEPTED,
    ageDays: 30,
    notes: 'Appliances are supplied by the client.',
    lines: [
      ['Shaker kitchen unit, painted', '14', '420.00', '0.1'],
      ['Quartz worktop, per meter', '5.2', '480.00', '0.1'],
      ['Installation, per hour', '48', '58.00', '0'],
      ['Removal and disposal', '1', '480.00', '0'],
    ],
  },
  sullivan: {
    actions: ['mark-sent', 'decline'],
    ageDays: 24,
    lines: [['Cedar decking, per square meter', '28', '135.00', '0.1']],
  },
  harborDental: {
    actions: ACCEPTED,
    ageDays: 19,
    lines: [
      ['Reception desk in white oak', '1', '4200.00', '0.1'],
      ['Glass partition, per meter', '6', '390.00', '0.1'],
      ['Installation, per hour', '24', '58.00', '0'],
    ],
  },
  patel: {
    actions: ['mark-sent'],
    ageDays: 10,
    lines: [
      ['Library shelving in walnut, per meter', '9', '410.00', '0.1'],
      ['Installation, per hour', '16', '58.00', '0'],
    ],
  },
  okafor: {
    actions: ACCEPTED,
    ageDays: 6,
    lines: [
      ['Fitted wardrobe', '2', '1850.00', '0.1'],
      ['Installation, per hour', '12', '58.00', '0'],
    ],
  },
  juniper: {
    actions: ['mark-sent'],
    ageDays: 2,
    notes: 'We work after closing time, so you stay open throughout.',
    lines: [
      ['Service counter with pastry display', '1', '3600.00', '0.1'],
      ['Oak shelving, per meter', '4.5', '120.00', '0.1'],
      ['Installation, per hour', '14', '58.00', '0'],
    ],
  },
  ridgeway: {
    actions: [],
    ageDays: 0,
    lines: [
      ['Frameless glass panel', '2', '150.00', '0.1'],
      ['Site survey', '1', '80.00', '0'],
    ],
  },
};

module.exports = {CONTACTS, QUOTES, REQUIREMENTS};
