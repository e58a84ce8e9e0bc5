export const search = {
  placeholder: 'Stock code or name',
  open: 'Search stocks',
  clearText: 'Clear text',
  recent: 'Recent searches',
  clearRecent: 'Clear',
  largest: 'Largest companies',
  coverage: 'Searching {{total}} securities on TWSE, TPEx and the emerging board',
  noMatch: 'No matching stock',
  noMatchDetail: 'Try a code such as 2330, or the first characters of a name.',
};
