export const stockCharts = {};
