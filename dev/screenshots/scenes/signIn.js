module.exports = [
  {name: 'sign-in', isMain: true},
  {name: 'not-linked', login: 'unlinked'},
];
