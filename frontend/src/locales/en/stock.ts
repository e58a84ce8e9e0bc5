export const stock = {
  working: {
    title: 'How this is worked out',
    inputs: 'Inputs',
    rule: 'Rule',
    period: 'Period',
    source: 'Source',
  },
};
