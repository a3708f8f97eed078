// Days are working days from today. A phase is [name, first day, last day].
// A work order is [title, first day, last day, daily hours, crew]; one with no
// crew is left to schedule.
// prettier-ignore
const PROJECTS = {
  lindqvist: {
    name: 'Lindqvist Bakery counter', status: 'completed', site: [45.5048, -122.6571],
    phases: [['Build', -19, -15], ['Install and handover', -14, -11]],
    workOrders: {
      buildCounter: ['Build service counter', -19, -15, '07:30-15:30', 'marco jess'],
      displayShelves: ['Fit counter and display shelves', -14, -11, '07:30-15:30', 'marco jess'],
    },
  },
  patel: {
    name: 'Patel & Rowe meeting rooms', status: 'completed', site: [45.5197, -122.6771],
    phases: [['Paneling', -19, -13], ['Storage wall', -12, -9]],
    workOrders: {
      acousticPanels: ['Acoustic paneling', -19, -13, '08:00-16:00', 'sam theo'],
      storageWall: ['Storage wall', -12, -9, '08:00-16:00', 'sam theo'],
    },
  },
  kowalski: {
    name: 'Orchard Street porch', status: 'cancelled', site: [45.4982, -122.4315],
    phases: [], workOrders: {},
  },
  moreau: {
    name: 'Birch Lane staircase', status: 'on_hold', site: [45.3657, -122.6123],
    phases: [['Remove old balustrade', -8, -7], ['New treads and glass', 15, 19]],
    workOrders: {
      balustrade: ['Remove old balustrade', -8, -7, '08:00-15:00', 'sam theo'],
    },
  },
  tomas: {
    name: 'Fir Loop wardrobes', status: 'planned', site: [45.4312, -122.7715],
    phases: [['Bedroom wardrobes', 1, 2], ['Hall storage', 5, 9]],
    workOrders: {
      wardrobes: ['Wardrobes', 1, 2, '08:00-16:00', 'jess luis'],
      hallStorage: ['Hall storage', 5, 9, '08:00-16:00', 'jess theo'],
    },
  },
  willamette: {
    name: 'River Road show home', status: 'active', site: [45.4445, -122.6392],
    phases: [['Flooring', -10, -6], ['Stairs and trim', -5, -2], ['Second fix', 4, 13]],
    workOrders: {
      oakFloor: ['Lay oak flooring', -10, -6, '07:00-16:00', 'marco jess'],
      stairTrim: ['Stairs and trim', -5, -2, '07:30-15:30', 'marco jess'],
      utilityRoom: ['Utility room', 4, 8, '08:00-16:00', 'marco sam'],
      closets: ['Walk-in closets', 9, 13, '08:00-16:00', 'marco sam'],
    },
  },
  elmCourt: {
    name: 'Elm Court doors', status: 'active', site: [45.4871, -122.8037],
    phases: [['Block A', -19, -10], ['Block B', -9, 3], ['Block C', 5, 13]],
    workOrders: {
      blockA: ['Fire doors, block A', -19, -10, '08:00-16:00', 'priya luis'],
      doorFrames: ['Door frames', -9, -1, '08:00-16:00', 'priya luis'],
      hangDoors: ['Hang doors', 0, 0, '09:00-12:00', 'priya luis'],
      skirting: ['Skirting', 2, 3, '08:00-16:00', 'priya'],
      blockC: ['Fire doors, block C', 5, 13, '08:00-16:00', 'priya luis'],
    },
  },
  harborDental: {
    name: 'Harbor Dental fit-out', status: 'active', site: [45.5098, -122.6738],
    phases: [['Treatment rooms', -6, -2], ['Reception', 0, 4]],
    workOrders: {
      cabinets: ['Treatment room cabinets', -6, -2, '08:00-16:00', 'sam theo'],
      receptionDesk: ['Reception desk', 0, 1, '08:00-16:00', 'theo'],
      fitBlinds: ['Fit blinds', 0, 0, '12:30-14:30', 'priya'],
      glassPartition: ['Glass partition', 3, 3, '08:00-16:00', 'luis sam'],
      windowFilm: ['Window film', 4, 4, '08:00-14:00', ''],
    },
  },
  ridgeway: {
    name: 'Ridgeway unit 4B', status: 'planned',
    phases: [['Bathroom glass', 0, 3]],
    workOrders: {
      showerScreen: ['Install shower screen', 0, 0, '13:00-16:30', 'marco'],
      siteSurvey: ['Site survey', 0, 0, '14:00-16:00', 'jess'],
      fitMirrors: ['Fit mirrors', 3, 3, '09:00-12:00', ''],
    },
  },
  dana: {
    name: 'Alder Street kitchen', status: 'active', site: [45.5191, -122.6757],
    phases: [['Survey and order', -6, -2], ['Strip out', -1, -1], ['Units and worktop', 0, 3], ['Snagging and handover', 4, 8]],
    workOrders: {
      stripOut: ['Strip out old kitchen', -1, -1, '07:30-15:30', 'marco jess'],
      fitUnits: ['Fit base and wall units', 0, 0, '08:00-12:00', 'marco jess'],
      worktop: ['Worktop and sink', 1, 1, '07:30-15:30', 'marco priya'],
      appliances: ['Appliances', 2, 2, '08:00-16:00', 'marco sam'],
      splashback: ['Splashback', 3, 3, '08:00-14:30', 'marco'],
      snagList: ['Snag list', 4, 4, '08:00-12:00', ''],
    },
  },
};

// By work order key: instructions, then checklist steps.
// prettier-ignore
const DETAILS = {
  stripOut: ['Cap the water and isolate the range before you start. The dumpster is in the driveway.',
    'Cover the hall floor', 'Isolate water and power', 'Remove units and worktop', 'Photograph the bare walls'],
  fitUnits: ['Side gate code 4417. Protect the oak floor before unloading. Wall units start 54 in from the finished floor.',
    'Protect the floor', 'Check the delivery against the plan', 'Level and fix base units', 'Hang wall units', 'Photograph the finished run'],
  worktop: ['The quartz arrives at 8:00 and needs two people. Cut-outs are done.',
    'Dry-fit the worktop', 'Seal the joints', 'Connect the sink and test for leaks'],
  appliances: ['Quinn Electrical connects the range at 2:00.', 'Fit the dishwasher', 'Fit the range and hood', 'Leave the manuals with the client'],
  splashback: ['The tiles are in the garage. Use the pale gray grout.'],
  snagList: ['Walk the kitchen with Dana and fix what she finds.', 'Adjust doors and drawers', 'Touch up paint', 'Collect the sign-off'],
  showerScreen: ['Get the key from the site office. The glass is in the unit; check it for chips before drilling.',
    'Inspect the glass', 'Fix the wall channel', 'Seal and leave a 24-hour notice'],
  siteSurvey: ['Measure both bathrooms for mirrors.'],
  wardrobes: ['The ceiling slopes on the left: scribe the filler panel.', 'Assemble the frames', 'Hang and align the doors'],
  doorFrames: ['Sign in with the building manager. No drilling before 8:00.'],
  hangDoors: ['Every door needs its closer and seals.', 'Check the gaps', 'Fit closers', 'Record the door labels'],
  receptionDesk: ['The clinic is open: use the rear entrance and keep the corridor clear.'],
  glassPartition: ['Cascade Glass delivers at 8:30.'],
  buildCounter: ['White oak with a food-safe oil finish.', 'Cut and assemble', 'Apply three coats of oil'],
};

module.exports = {DETAILS, PROJECTS};
