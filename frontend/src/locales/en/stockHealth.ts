export const health = {
  score: '{{passed}} of 9 passed',
  hint: 'Statements up to {{period}}. The white tick on each bar is the threshold.',
  caveats: {
    financial:
      'Banks and insurers don’t report several of these figures and borrow by nature, so there is no verdict.',
    limited_data:
      'Too few statements are on file for a verdict. Emerging companies file only twice a year.',
  },
  checkRule: 'Rule: {{rule}}',
  statuses: { pass: 'pass', fail: 'fail', no_data: 'no data' },
  noDataDetail: 'A figure that this check needs isn’t on file, so it counts as failed.',
  notes: {
    non_positive_equity: 'Equity is zero or negative',
    no_interest_expense: 'It reports no interest expense',
    non_positive_base: 'The base is zero or negative',
  },
  units: {
    points: '{{value}} pts',
    times: '{{value}}×',
    currentRatio: '{{value}}×',
    periods: '{{value}} of {{periodCount}}',
    twdPerShare: 'NT${{value}}',
  },
  checks: {
    roe: {
      name: 'Return on equity',
      rule: 'Above {{threshold}}%',
      trend: 'Four quarters’ net income ÷ average equity',
    },
    operatingCashFlow: {
      name: 'Operating cash flow',
      rule: 'Positive in {{threshold}} of {{periodCount}} quarters',
      trend: 'Operating cash flow in each quarter',
    },
    debtRatio: { name: 'Debt ratio', rule: 'Below {{threshold}}%', trend: 'Liabilities ÷ assets' },
    currentRatio: {
      name: 'Current ratio',
      rule: 'Above {{threshold}}×',
      trend: 'Current assets ÷ current liabilities',
    },
    eps: {
      name: 'Earnings',
      rule: 'EPS positive in all {{periodCount}} quarters',
      trend: 'Profit in each quarter, which has the same sign as EPS',
    },
    grossMargin: {
      name: 'Gross margin',
      rule: 'Within ±{{threshold}} pts of a year ago',
      trend: 'Change in four-quarter gross margin from a year earlier. A large rise fails too.',
    },
    revenueGrowth: {
      name: 'Revenue growth',
      rule: 'At least {{threshold}}% over 12 months',
      trend: 'The last 12 months against the 12 before',
    },
    dividend: {
      name: 'Cash dividend',
      rule: 'Paid in {{threshold}} of {{periodCount}} years',
      trend: 'Cash dividend per share in each year',
    },
    interestCoverage: {
      name: 'Interest coverage',
      rule: 'Above {{threshold}}×',
      trend: 'Four quarters’ (pre-tax profit + interest) ÷ interest',
    },
  },
  inputNames: {
    ttmNetIncome: 'Net income, 4 quarters',
    totalEquity: 'Equity',
    quarterOperatingCashFlow: 'Cash flow',
    totalLiabilities: 'Liabilities',
    totalAssets: 'Assets',
    currentAssets: 'Current assets',
    currentLiabilities: 'Current liabilities',
    quarterProfit: 'Profit',
    ttmGrossMargin: 'Margin, 4 quarters',
    twelveMonthRevenue: 'Revenue, 12 months',
    cashDividend: 'Per share',
    ttmPretaxIncome: 'Pre-tax profit, 4 quarters',
    ttmInterestExpense: 'Interest, 4 quarters',
  },
  inputs: 'Open a check above to see its figures and its last eight periods.',
  rule: '{{strong}} or more passed is strong, {{average}} or more is average, and fewer is weak. A check with no data counts as failed.',
  period: 'Statements: {{statements}}\nRevenue: {{revenue}}\nDividends: {{dividends}}',
  source:
    'Company filings on the Market Observation Post System (MOPS), and the ex-dividend reports of TWSE and TPEx.',
};
