import type { IsoDate } from '@sanwen/core';
import { clampValue } from '../numbers';
import { BILLION, type SecurityProfile } from './profile';

/** Real identities with round figures of a believable size. Ratios are percentages. */
type StockRow = [
  code: string,
  name: string,
  nameEn: string,
  close: number,
  marketCapBillions: number,
  pe: number | null,
  roe: number,
  netMargin: number,
  yearlyGrowth: number,
  listedDate?: IsoDate,
];

const TPEX_CODES = new Set([
  '3105',
  '3293',
  '3529',
  '5274',
  '5347',
  '5904',
  '6488',
  '8069',
  '8299',
]);

const STOCKS_BY_INDUSTRY: Record<string, StockRow[]> = {
  半導體: [
    ['2330', '台積電', 'TSMC', 2430, 63000, 27, 33, 45, 17],
    ['2454', '聯發科', 'MediaTek', 3600, 5800, 45, 26, 18, 13],
    ['3711', '日月光投控', 'ASE Technology', 560, 2500, 38, 13, 7, 18, '2018-04-30'],
    ['2408', '南亞科', 'Nanya Technology', 480, 1600, 20, 12, 18, 6],
    ['2303', '聯電', 'UMC', 110, 1400, 18, 13, 18, 7],
    ['2344', '華邦電', 'Winbond', 170, 770, 20, 9, 10, 10],
    ['3443', '創意', 'Global Unichip', 4800, 640, 90, 29, 11, 19, '2006-11-03'],
    ['5274', '信驊', 'ASPEED', 14000, 530, 85, 48, 42, 30, '2013-04-30'],
    ['8299', '群聯', 'Phison', 1950, 430, 13, 18, 13, 14],
    ['6488', '環球晶', 'GlobalWafers', 880, 420, 40, 9, 12, 16, '2015-09-25'],
    ['2379', '瑞昱', 'Realtek', 690, 355, 24, 28, 12, 12],
    ['3034', '聯詠', 'Novatek', 520, 315, 18, 24, 16, 7],
    ['5347', '世界', 'Vanguard', 148, 280, 31, 11, 16, 9],
    ['2449', '京元電子', 'King Yuan', 225, 275, 28, 20, 26, 10],
    ['6239', '力成', 'Powertech', 255, 195, 24, 11, 10, 7],
    ['6415', '矽力*-KY', 'Silergy', 430, 168, 52, 8, 13, 14, '2013-12-12'],
    ['3529', '力旺', 'eMemory', 2200, 165, 70, 48, 48, 20, '2011-01-24'],
    ['3105', '穩懋', 'WIN Semiconductors', 350, 148, 42, 6, 9, 12, '2011-12-13'],
  ],
  其他電子: [
    ['2317', '鴻海', 'Hon Hai', 250, 3500, 16, 12, 3, 7],
    ['2360', '致茂', 'Chroma', 1950, 830, 50, 35, 36, 18],
    ['2404', '漢唐', 'United Integrated Services', 1020, 195, 16, 44, 14, 16],
  ],
  電子零組件: [
    ['2308', '台達電', 'Delta Electronics', 1650, 4300, 50, 22, 12, 16],
    ['2383', '台光電', 'Elite Material', 5200, 1850, 70, 30, 16, 24],
    ['3037', '欣興', 'Unimicron', 960, 1520, 60, 10, 8, 14],
    ['2327', '國巨', 'Yageo', 540, 1120, 34, 15, 18, 15],
    ['2368', '金像電', 'Gold Circuit', 920, 475, 33, 29, 16, 17],
    ['2313', '華通', 'Compeq', 200, 240, 30, 14, 9, 11],
    ['3044', '健鼎', 'Tripod', 440, 230, 19, 19, 14, 10],
  ],
  電腦及週邊設備: [
    ['2382', '廣達', 'Quanta', 320, 1240, 15, 30, 4, 9],
    ['6669', '緯穎', 'Wiwynn', 5900, 1100, 20, 40, 5, 28, '2019-03-27'],
    ['3017', '奇鋐', 'Asia Vital Components', 2700, 1060, 36, 40, 15, 21],
    ['2357', '華碩', 'ASUS', 860, 640, 13, 16, 7, 6],
    ['2301', '光寶科', 'Lite-On', 245, 570, 29, 17, 9, 9],
    ['2395', '研華', 'Advantech', 600, 520, 38, 20, 15, 12],
    ['3231', '緯創', 'Wistron', 172, 545, 14, 22, 3, 11],
    ['4938', '和碩', 'Pegatron', 86, 230, 15, 7, 2, 4, '2010-06-24'],
    ['2356', '英業達', 'Inventec', 62, 222, 20, 12, 2, 6],
    ['2376', '技嘉', 'Gigabyte', 330, 220, 13, 22, 4, 10],
    ['2324', '仁寶', 'Compal', 37, 163, 19, 6, 1, 1],
    ['2377', '微星', 'MSI', 140, 118, 13, 11, 3, 8],
    ['2353', '宏碁', 'Acer', 31, 95, 18, 6, 2, -2],
  ],
  光電: [
    ['3008', '大立光', 'Largan', 5000, 655, 27, 12, 35, 14],
    ['3481', '群創', 'Innolux', 42, 335, 55, 3, 2, -1, '2006-10-24'],
    ['2409', '友達', 'AUO', 24, 180, 60, 3, 2, -3],
    ['8069', '元太', 'E Ink', 170, 195, 17, 15, 29, 9],
  ],
  通信網路: [
    ['2345', '智邦', 'Accton', 1950, 1090, 31, 44, 11, 21],
    ['2412', '中華電', 'Chunghwa Telecom', 135, 1050, 27, 10, 17, 3],
    ['3045', '台灣大', 'Taiwan Mobile', 113, 420, 22, 17, 8, 4],
    ['4904', '遠傳', 'Far EasTone', 98, 353, 24, 15, 13, 4, '2005-08-24'],
    ['2498', '宏達電', 'HTC', 42, 35, null, 4, 12, -5],
  ],
  電子通路: [
    ['3036', '文曄', 'WT Microelectronics', 195, 247, 12, 12, 1, 10],
    ['3702', '大聯大', 'WPG Holdings', 104, 175, 11, 12, 1, 8, '2005-11-09'],
    ['2347', '聯強', 'Synnex', 84, 140, 12, 11, 2, 4],
  ],
  金融保險: [
    ['2881', '富邦金', 'Fubon Financial', 128, 1800, 14, 13, 32, 8],
    ['2882', '國泰金', 'Cathay Financial', 96, 1410, 13, 12, 30, 4],
    ['2891', '中信金', 'CTBC Financial', 63, 1240, 15, 15, 34, 7],
    ['2885', '元大金', 'Yuanta Financial', 60, 800, 18, 12, 31, 6],
    ['2886', '兆豐金', 'Mega Financial', 45, 668, 18, 9, 42, 4],
    ['2884', '玉山金', 'E.SUN Financial', 37, 600, 16, 13, 36, 7],
    ['2890', '永豐金', 'SinoPac Financial', 37, 536, 17, 11, 35, 6],
    ['2880', '華南金', 'Hua Nan Financial', 38, 529, 18, 11, 37, 5],
    ['2883', '凱基金', 'KGI Financial', 29, 493, 15, 9, 40, 4],
    ['2892', '第一金', 'First Financial', 33, 475, 17, 9, 35, 5],
    ['5880', '合庫金', 'Taiwan Cooperative', 25, 392, 18, 8, 29, 4, '2011-12-01'],
    ['2801', '彰銀', 'Chang Hwa Bank', 23, 271, 14, 8, 38, 3],
  ],
  航運: [
    ['2603', '長榮', 'Evergreen Marine', 235, 510, 9, 12, 19, 7],
    ['2615', '萬海', 'Wan Hai Lines', 112, 314, 9, 11, 22, 7],
    ['2618', '長榮航', 'EVA Air', 41, 221, 9, 18, 12, 5],
    ['2609', '陽明', 'Yang Ming', 62, 216, 13, 6, 11, 2],
    ['2610', '華航', 'China Airlines', 21, 128, 9, 15, 8, 1],
  ],
  塑膠: [
    ['1303', '南亞', 'Nan Ya Plastics', 170, 1350, 30, 9, 12, 6],
    ['1301', '台塑', 'Formosa Plastics', 56, 356, 36, 3, 5, 1],
    ['1326', '台化', 'Formosa Chemicals', 55, 322, 26, 4, 4, 0],
  ],
  水泥: [
    ['1101', '台泥', 'Taiwan Cement', 25, 188, 24, 4, 6, 2],
    ['1102', '亞泥', 'Asia Cement', 36, 128, 11, 6, 14, 3],
  ],
  食品: [
    ['1216', '統一', 'Uni-President', 78, 443, 20, 15, 4, 9],
    ['1210', '大成', 'Great Wall', 54, 48, 13, 12, 4, 9],
  ],
  紡織纖維: [
    ['1402', '遠東新', 'Far Eastern New Century', 30, 160, 17, 5, 4, 2],
    ['1476', '儒鴻', 'Eclat Textile', 340, 93, 15, 19, 15, 15],
  ],
  運動休閒: [
    ['9904', '寶成', 'Pou Chen', 27, 80, 7, 8, 6, 1],
    ['9910', '豐泰', 'Feng Tay', 78, 77, 15, 18, 6, 7],
    ['9921', '巨大', 'Giant', 105, 41, 34, 4, 2, 4],
  ],
  電機機械: [
    ['1590', '亞德客-KY', 'AirTAC', 1350, 270, 27, 17, 24, 12, '2010-12-13'],
    ['1519', '華城', 'Fortune Electric', 740, 233, 46, 40, 18, 19],
    ['1504', '東元', 'TECO', 74, 175, 26, 7, 10, 8],
  ],
  汽車: [
    ['2207', '和泰車', 'Hotai Motor', 530, 295, 14, 18, 8, 10],
    ['2201', '裕隆', 'Yulon Motor', 30, 32, 30, 3, 3, -2],
  ],
  觀光餐旅: [
    ['2707', '晶華', 'Silks Hotel Group', 185, 24, 15, 30, 21, 7],
    ['2727', '王品', 'Wowprime', 230, 19, 14, 27, 6, 0, '2012-03-06'],
  ],
  其他: [
    ['5871', '中租-KY', 'Chailease', 114, 195, 10, 11, 21, 9, '2011-12-13'],
    ['9917', '中保科', 'Taiwan Secom', 110, 50, 17, 21, 16, 4],
  ],
  生技醫療: [
    ['6446', '藥華藥', 'PharmaEssentia', 1250, 477, 62, 17, 32, 30, '2024-01-25'],
    ['1795', '美時', 'Lotus Pharmaceutical', 210, 56, 14, 20, 22, 9, '2019-12-16'],
  ],
  油電燃氣: [['6505', '台塑化', 'Formosa Petrochemical', 70, 667, 16, 9, 5, 1]],
  鋼鐵: [['2002', '中鋼', 'China Steel', 19.5, 307, null, 4, 4, 0]],
  貿易百貨: [['2912', '統一超', 'President Chain Store', 228, 237, 21, 25, 4, 7]],
  文化創意: [['3293', '鈊象', 'IGS', 740, 208, 18, 52, 48, 17, '2006-07-12']],
  橡膠: [['2105', '正新', 'Cheng Shin Rubber', 32, 104, 17, 7, 6, 4]],
  居家生活: [['5904', '寶雅', 'POYA', 72, 76, 22, 38, 12, 18]],
  數位雲端: [['8454', '富邦媒', 'momo', 245, 65, 23, 30, 3, 4, '2014-12-19']],
  化學: [['1722', '台肥', 'Taiwan Fertilizer', 47, 46, 42, 3, 9, 1]],
};

/** Returns the well-known stocks, largest first. */
export function listWellKnownStocks(): SecurityProfile[] {
  return Object.entries(STOCKS_BY_INDUSTRY)
    .flatMap(([industry, rows]) => rows.map((row) => createProfile(industry, row)))
    .sort((first, second) => second.marketCap - first.marketCap);
}

function createProfile(industry: string, row: StockRow): SecurityProfile {
  const [code, name, nameEn, lastClose, capBillions, pe, roe, netMargin, growth, listedDate] = row;
  const yearlyGrowth = growth / 100;
  return {
    code,
    name,
    nameEn,
    market: TPEX_CODES.has(code) ? 'TPEx' : 'TWSE',
    kind: 'stock',
    industry,
    listedDate,
    business: { pe, roe: roe / 100, netMargin: netMargin / 100, payoutRatio: 0.7 - yearlyGrowth },
    lastClose,
    marketCap: capBillions * BILLION,
    yearlyGrowth,
    // Faster growers move more, both with the market and on their own.
    beta: clampValue(0.35 + 4 * yearlyGrowth, 0.45, 1.15),
    volatility: clampValue(0.009 + 0.06 * Math.abs(yearlyGrowth), 0.01, 0.022),
    dividendsPerYear: 1,
  };
}
