export const REFERENCE_TOOL_DESCRIPTIONS = {
  abbreviations: {
    title: 'Abbreviations',
    label: 'Look up',
    description: 'Type a few letters, a Q code or a phrase you half remember.',
  },
  notamDecoder: {
    title: 'NOTAM decoder',
    label: 'Decode',
    description: 'Paste a whole briefing and see what matters when you arrive.',
  },
};

export const CALCULATOR_DESCRIPTIONS = {
  crosswind: { title: 'Crosswind', subtitle: 'Headwind and crosswind for a runway' },
  maxFdp: { title: 'Max FDP', subtitle: 'Duty limit and latest on-blocks time' },
  blockTime: { title: 'Block time', subtitle: 'Off blocks to on blocks' },
  flightTime: { title: 'Flight time', subtitle: 'Take-off to landing' },
  nightTime: { title: 'Night time', subtitle: 'Darkness along the route' },
};
