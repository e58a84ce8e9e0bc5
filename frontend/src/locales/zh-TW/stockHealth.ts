import type { health as english } from '../en/stockHealth';
import type { Translations } from '../languages';

export const health: Translations<typeof english> = {
  score: '9 項通過 {{passed}} 項',
  hint: '財報至 {{period}}。長條上的白色刻度是門檻。',
  caveats: {
    financial: '金融業不申報其中幾項數字，負債比也天生較高，因此不做評等。',
    limited_data: '財報資料不足，因此不做評等。興櫃公司每半年才申報一次。',
  },
  checkRule: '標準：{{rule}}',
  statuses: { pass: '通過', fail: '未通過', no_data: '無資料' },
  noDataDetail: '缺少這項檢查所需的數字，視為未通過。',
  notes: {
    non_positive_equity: '股東權益為零或負值',
    no_interest_expense: '沒有利息費用',
    non_positive_base: '比較基準為零或負值',
  },
  units: {
    points: '{{value}} 個百分點',
    times: '{{value}} 倍',
    currentRatio: '{{percent}}',
    periods: '{{value}} / {{periodCount}}',
    twdPerShare: '{{value}} 元',
  },
  checks: {
    roe: { name: 'ROE', rule: '高於 {{threshold}}%', trend: '近四季稅後淨利 ÷ 平均股東權益' },
    operatingCashFlow: {
      name: '營業現金流',
      rule: '近 {{periodCount}} 季至少 {{threshold}} 季為正',
      trend: '單季營業現金流',
    },
    debtRatio: { name: '負債比', rule: '低於 {{threshold}}%', trend: '負債 ÷ 資產' },
    currentRatio: {
      name: '流動比率',
      rule: '高於 {{thresholdPct}}%',
      trend: '流動資產 ÷ 流動負債',
    },
    eps: {
      name: '獲利',
      rule: '近 {{periodCount}} 季 EPS 皆為正',
      trend: '單季淨利，正負號與 EPS 相同',
    },
    grossMargin: {
      name: '毛利率變動',
      rule: '與去年相差 ±{{threshold}} 個百分點內',
      trend: '近四季毛利率與一年前的差距，大幅上升也算未通過。',
    },
    revenueGrowth: {
      name: '營收年增率',
      rule: '近 12 個月不低於 {{threshold}}%',
      trend: '近 12 個月營收對照前 12 個月',
    },
    dividend: {
      name: '現金股利',
      rule: '近 {{periodCount}} 年至少 {{threshold}} 年配息',
      trend: '每年的每股現金股利',
    },
    interestCoverage: {
      name: '利息保障倍數',
      rule: '高於 {{threshold}} 倍',
      trend: '近四季（稅前淨利 + 利息）÷ 利息',
    },
  },
  inputNames: {
    ttmNetIncome: '近四季稅後淨利',
    totalEquity: '股東權益',
    quarterOperatingCashFlow: '營業現金流',
    totalLiabilities: '負債',
    totalAssets: '資產',
    currentAssets: '流動資產',
    currentLiabilities: '流動負債',
    quarterProfit: '單季淨利',
    ttmGrossMargin: '近四季毛利率',
    twelveMonthRevenue: '近 12 個月營收',
    cashDividend: '每股現金股利',
    ttmPretaxIncome: '近四季稅前淨利',
    ttmInterestExpense: '近四季利息費用',
  },
  inputs: '點開上方任一項，可看到使用的數字與近八期走勢。',
  rule: '通過 {{strong}} 項以上為財務穩健，{{average}} 項以上為財務普通，其餘為財務偏弱。無資料視為未通過。',
  period: '財報：{{statements}}\n營收：{{revenue}}\n股利：{{dividends}}',
  source: '公開資訊觀測站的公司申報資料，以及臺灣證券交易所、證券櫃檯買賣中心的除權息資料。',
};
