import {
  BOLLINGER_BANDS,
  FLOW_VERDICT_DAYS,
  HEALTH_VERDICT_MINIMUMS,
  KD_SETTINGS,
  MACD_SETTINGS,
  NEW_STREAK_DAYS,
  PE_HISTORY_START_YEAR,
  RECENT_RANGE_TRADING_DAYS,
  RSI_SETTINGS,
  SHARES_PER_LOT,
  SHORT_PE_HISTORY_DAYS,
  TEN_YEAR_TRADING_DAYS,
  VALUATION_PERCENTILES,
} from '@sanwen/core';
import { formatNumber } from '@/utils/numberFormat';
import type { methodology as english } from '../en/methodology';

export const methodology: typeof english = {
  title: '計算方式與資料來源',
  subtitle: '每個數字怎麼算、從哪裡來',
  tabs: { verdicts: '三問判讀', figures: '其他數字', sources: '資料來源' },
  titles: {
    prices: '股價',
    technicals: '技術指標',
    income: '營收與股利',
    market: '大盤與資金',
    sources: '官方公開資料',
    coverage: '更新時間與涵蓋範圍',
  },
  verdictRules: {
    cheap: `第 ${VALUATION_PERCENTILES.cheap} 百分位以下`,
    fair: '介於兩者之間',
    expensive: `第 ${VALUATION_PERCENTILES.expensive} 百分位以上`,
    buying: '外資、投信都買超',
    selling: '外資、投信都賣超',
    mixed: '其他情況',
    strong: `通過 ${HEALTH_VERDICT_MINIMUMS.strong} 項以上`,
    average: `通過 ${HEALTH_VERDICT_MINIMUMS.average} 至 ${HEALTH_VERDICT_MINIMUMS.strong - 1} 項`,
    weak: `通過不到 ${HEALTH_VERDICT_MINIMUMS.average} 項`,
  },
  definitions: {
    valuation: [
      {
        term: '本益比歷史百分位',
        text: `過去的交易日中，本益比低於今天的比例。最早回溯到 ${PE_HISTORY_START_YEAR} 年，實際起始日會標示在個股頁。`,
      },
      {
        term: '虧損期間',
        text: '公司虧損時沒有本益比，這些日子不列入比較。今天沒有本益比時，會顯示「不適用」。',
      },
      {
        term: '歷史較短',
        text: `可比較的日子不到 ${SHORT_PE_HISTORY_DAYS} 天時會另外標示，也不列入 Pro 排行。`,
      },
    ],
    institutions: [
      {
        term: '買賣超',
        text: `買進股數減去賣出股數。判讀時分別加總外資與投信近 ${FLOW_VERDICT_DAYS} 個交易日的買賣超；自營商只顯示，不列入判讀。`,
      },
      {
        term: '張數',
        text: `1 張是 ${formatNumber(SHARES_PER_LOT)} 股。加總時以股為單位，不到 1 張也會計入，並顯示為「<1」。`,
      },
    ],
    health: [
      {
        term: '財報期間',
        text: '每家公司都採用自己最新一期的財報。財報是年初至今的累計數，單季數字由前後兩期相減而來。',
      },
      { term: '無資料', text: '缺少所需數字的項目會標示「無資料」，並視為未通過。' },
      {
        term: '金融業與興櫃公司',
        text: '銀行與保險公司不申報其中幾項數字，興櫃公司則每半年才申報一次。為了避免被誤讀為財務偏弱，只顯示通過項數，不做評等。',
      },
    ],
    prices: [
      {
        term: '還原股價',
        text: '歷史股價已依分割、面額變更、減資、配股與現金增資還原。不含現金股利，現金股利另外列出。',
      },
      { term: '漲跌幅', text: '以參考價為基準，所以除息當天扣掉的股利不會算成下跌。' },
      {
        term: '高點與低點',
        text: `近 ${RECENT_RANGE_TRADING_DAYS} 日與十年的高低點都採用盤中價。十年以 ${formatNumber(TEN_YEAR_TRADING_DAYS)} 個交易日計，未滿十年會另外標示。`,
      },
      { term: '十年位階', text: '（收盤價 − 低點）÷（高點 − 低點）。' },
      {
        term: '年度報酬率與現金殖利率',
        text: '當年的價差與現金股利，分別除以前一年最後的收盤價。掛牌當年不計算報酬率。',
      },
    ],
    technicals: [
      { term: '均線', text: '還原收盤價的簡單平均，沒有成交的日子不計入。' },
      {
        term: '布林通道',
        text: `${BOLLINGER_BANDS.period} 日均線，上下各加減 ${BOLLINGER_BANDS.deviations} 個母體標準差。`,
      },
      {
        term: `RSI (${RSI_SETTINGS.period})`,
        text: `採用 Wilder 平滑法。${RSI_SETTINGS.overbought} 以上為超買，${RSI_SETTINGS.oversold} 以下為超賣。`,
      },
      {
        term: `KD (${KD_SETTINGS.period}, ${KD_SETTINGS.smoothing}, ${KD_SETTINGS.smoothing})`,
        text: `收盤價在近 ${KD_SETTINGS.period} 日區間的位置，再加以平滑。${KD_SETTINGS.overbought} 以上為高檔，${KD_SETTINGS.oversold} 以下為低檔。`,
      },
      {
        term: `MACD (${MACD_SETTINGS.fastPeriod}, ${MACD_SETTINGS.slowPeriod}, ${MACD_SETTINGS.signalPeriod})`,
        text: 'DIF 是收盤價快、慢兩條指數移動平均的差距，畫面會標示它在訊號線之上或之下。',
      },
    ],
    income: [
      {
        term: '月營收',
        text: '尚未申報的月份留白，事後更正以新數字為準。農曆春節有時在一月、有時在二月，所以另列兩個月的合計。',
      },
      { term: '股利年度', text: '股利歸在除息日所在的年度，而不是盈餘所屬的年度。' },
      {
        term: '存股試算',
        text: '目標月領股利 × 12 ÷ 每股年股利，無條件進位到整股與整張。預設帶入最近一整年的配息，未來的配息可能不同。',
      },
    ],
    market: [
      {
        term: '連買與連賣',
        text: `連續買超或連續賣超的交易日數，買賣超為零就中斷。當天剛好滿 ${NEW_STREAK_DAYS} 天的，算是新增的連買或連賣。`,
      },
      { term: '產業資金流向', text: '估算值：法人買賣超股數 × 當日收盤價，只計普通股。' },
      { term: '漲跌家數', text: '只計股票，不含權證。' },
      { term: '台指期結算日', text: '每月第三個星期三，遇休市則順延到下一個交易日。' },
    ],
    coverage: [
      {
        term: '盤後更新',
        text: '每個交易日晚間更新，不是即時報價。每個畫面都會標示資料日期，以台北時間為準。',
      },
      {
        term: '涵蓋範圍',
        text: '上市、上櫃與興櫃的股票、ETF、ETN、不動產投資信託、特別股與存託憑證，不含權證。',
      },
      { term: '興櫃股票', text: '以當日成交均價代替收盤價，這裡沒有本益比與法人買賣超。' },
      {
        term: '資料缺漏',
        text: '缺少的資料不會畫成零。暫停交易或已下市櫃的股票，會顯示最後的收盤價與日期。',
      },
    ],
  },
  sources: {
    twse: {
      name: '臺灣證券交易所',
      detail: '加權指數，以及上市股票的股價、本益比、法人買賣超與除權息',
    },
    tpex: { name: '證券櫃檯買賣中心', detail: '上櫃股票的同類資料，以及興櫃股價' },
    mops: { name: '公開資訊觀測站', detail: '財務報表、月營收與法說會' },
  },
};
