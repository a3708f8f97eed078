const TEMPLATES = {
  signOff: {
    title: 'Completion sign-off',
    body: 'I confirm that the work at {address} has been installed as quoted, and that the site has been left clean and safe.\n\nAny defects I report within 12 months will be put right at no charge.',
  },
  startOfWork: {
    title: 'Agreement to start work',
    body: 'I, {client}, agree that {company} may start {project} at {address}.\n\nI will give the crew access between 7:30 AM and 5:00 PM on working days. Water and power may be off for short periods.\n\nWork outside the accepted quote needs a signed change order.',
  },
  changeOrder: {
    title: 'Change order',
    body: 'Project: {project}\nSite: {address}\n\nI, {client}, approve the change below and any effect that it has on the price and the finish date.\n\nChange:\nPrice:',
  },
};

// By project key: [template key, status, signing?], where a signing is
// [employee key, day offset, index in SIGNATURES].
const DOCUMENTS = {
  dana: [
    ['startOfWork', 'signed', ['office', -7, 0]],
    ['signOff', 'sent'],
    ['changeOrder', 'draft'],
  ],
  lindqvist: [['signOff', 'signed', ['marco', -15, 1]]],
  patel: [['signOff', 'signed', ['sam', -11, 1]]],
  harborDental: [['signOff', 'draft']],
  tomas: [['startOfWork', 'sent']],
};

// The path data of each stroke, on a pad of 340 by 200.
const SIGNATURES = [
  [
    'M66 66C63 88 60 110 57 130',
    'M48 70C80 48 108 70 98 100C92 120 70 132 50 132',
    'M124 104C112 98 100 116 108 122C114 125 121 114 124 105C122 116 124 124 130 119C135 114 137 108 139 103C139 110 138 116 137 121C142 110 149 100 152 106C154 112 151 122 158 120C162 118 166 112 168 108',
    'M186 70C185 92 186 112 190 128C196 114 201 100 205 88C206 102 208 116 213 126C223 106 231 82 233 62C231 84 229 106 229 122C234 108 242 98 246 106C248 114 246 122 253 119C258 116 260 110 262 105C262 114 264 121 270 118C284 110 294 102 304 98',
  ],
  [
    'M50 128C66 104 80 76 88 58C90 82 94 108 100 128',
    'M58 104C76 98 96 96 116 96',
    'M140 62C134 86 128 110 120 126C116 132 110 124 118 121C134 118 146 130 158 118C162 112 164 106 165 102C164 112 164 121 171 118C177 114 180 106 183 102C183 110 182 116 181 120C188 106 196 98 198 108C200 122 210 120 218 108C228 92 236 70 232 66C224 70 222 104 228 118C240 126 262 108 292 104',
    'M112 146C170 136 230 132 282 134',
  ],
];

// [work order key, author key, minutes after its first start, text, ...photos]
// prettier-ignore
const UPDATES = [
  ['oakFloor', 'marco', 480, 'The living room is down and looks great. Hall tomorrow.', 'oakFloor'],
  ['doorFrames', 'luis', 300, 'Two openings on the second floor are 10 mm out of plumb. Packing them out adds about an hour.'],
  ['stripOut', 'jess', 420, 'The old kitchen is out and the water is capped. The wall behind the sink is dry.', 'bareWall'],
  ['hangDoors', 'priya', 45, 'First door hung, with its closer and seals.', 'fireDoor'],
  ['fitUnits', 'marco', 105, 'Base units are level and fixed, and the wall units are going up. One drawer front arrived scratched.', 'baseUnits', 'wallUnits', 'bareWall'],
];

module.exports = {DOCUMENTS, SIGNATURES, TEMPLATES, UPDATES};
