import type { Random } from '../random';
import type { FUND_STYLES } from './wellKnownFunds';

/** Characters common in company names, each followed by its romanization. */
const FIRST_SYLLABLES =
  '宏Hung 聯Lien 華Hua 永Yung 新Hsin 東Tung 泰Tai 凱Kai 晶Ching 瑞Jui 立Li 德Te 嘉Chia 元Yuan 世Shih 亞Ya 富Fu 漢Han 昇Sheng 鼎Ting 冠Kuan 廣Kuang 長Chang 和Ho 安An 中Chung 益Yi 光Kwang 佳Jia 隆Lung 雲Yun 海Hai 朗Lang 沛Pei 睿Ruei 禾Her 岳Yueh 澄Cheng 森Sen 曜Yao';
const SECOND_SYLLABLES =
  '崴wei 勤chin 騰teng 暉hui 嶺ling 翰han 峻chun 澤tse 鈞jun 濤tao 恩en 穎ying 祐yu 昕hsin 捷chieh 軒hsuan 誠cheng 邦pang 陞sheng 楓feng 磊lei 曦hsi 洲chou 航hang 禧si 霖lin 芯sin 橋chiao 恆heng 鎧kai 頡jie 綸lun 宸chen 皓hao 璟jing 謙chien 燁yeh 丞chang 舜shun 沃wo 碩shuo 韜tau 樺hua 麒chi 堃kun 鴻hung 濬jyun 崧sung 勁jin 馳chih 暘yang 煒way 臻jen 琮tsung 淵yuan 銓chuan 奕yi 澔how 嵐lan 杉shan 晟cherng 甫fu 茂mao 禎jhen 岱tai 琨kuen 曄ye 綱kang 鵬peng 朔suo';

/** `weight` is the relative number of companies; `nameSuffix` ends their English names. */
const INDUSTRY_ROWS: [name: string, weight: number, nameSuffix: string][] = [
  ['生技醫療', 25, 'Biotech'],
  ['半導體', 23, 'Semiconductor'],
  ['電子零組件', 23, 'Electronics'],
  ['光電', 14, 'Optronics'],
  ['其他', 12, 'Enterprise'],
  ['電機機械', 12, 'Machinery'],
  ['電腦及週邊設備', 11, 'Computer'],
  ['其他電子', 11, 'Technology'],
  ['通信網路', 10, 'Networks'],
  ['建材營造', 9, 'Construction'],
  ['綠能環保', 7, 'Energy'],
  ['觀光餐旅', 6, 'Hospitality'],
  ['資訊服務', 6, 'Systems'],
  ['紡織纖維', 5, 'Textile'],
  ['鋼鐵', 5, 'Steel'],
  ['化學', 5, 'Chemical'],
  ['數位雲端', 5, 'Digital'],
  ['汽車', 4, 'Auto Parts'],
  ['食品', 4, 'Foods'],
  ['電子通路', 4, 'Components'],
  ['居家生活', 4, 'Living'],
  ['金融保險', 3, 'Securities'],
  ['航運', 3, 'Shipping'],
  ['文化創意', 3, 'Media'],
  ['運動休閒', 3, 'Sports'],
  ['塑膠', 2, 'Plastics'],
  ['貿易百貨', 2, 'Trading'],
  ['電器電纜', 2, 'Cable'],
  ['油電燃氣', 1, 'Gas'],
  ['橡膠', 1, 'Rubber'],
  ['造紙', 1, 'Paper'],
  ['水泥', 1, 'Cement'],
  ['農業科技', 1, 'Agritech'],
  ['玻璃陶瓷', 1, 'Ceramics'],
];
const WEIGHTED_INDUSTRIES = INDUSTRY_ROWS.flatMap(([industry, weight, nameSuffix]) =>
  Array.from({ length: weight }, () => ({ industry, nameSuffix })),
);

const FUND_ISSUERS = '嶺峰 青禾 北辰 海岳 朗晴 松柏 晨曦 雲杉 金穗 遠帆 磐石 長川 翠峰 澄湖'.split(
  ' ',
);
const FUND_REGIONS = ['台灣', '美國', '日本', '全球', '亞太', '歐洲'];
const FUND_THEMES: Record<keyof typeof FUND_STYLES, string[]> = {
  index: ['50', '中型100', '龍頭', '市值精選'],
  highDividend: ['高股息', '優息', '高息低波', '收益成長'],
  theme: ['半導體', '電動車', '生技', '綠能', 'AI科技', '金融'],
  bond: ['公債20年', '投等債', '金融債', '短期公債'],
  leveraged: ['正2'],
  inverse: ['反1'],
};

export function drawCompanyIdentity(random: Random): {
  name: string;
  nameEn: string;
  industry: string;
} {
  const { industry, nameSuffix } = random.drawItem(WEIGHTED_INDUSTRIES);
  const first = random.drawItem(FIRST_SYLLABLES.split(' '));
  const second = random.drawItem(SECOND_SYLLABLES.split(' '));
  const foreignMark = random.drawBoolean(0.03) ? '-KY' : '';
  return {
    name: first.charAt(0) + second.charAt(0) + foreignMark,
    nameEn: `${first.slice(1)}${second.slice(1)} ${nameSuffix}`,
    industry,
  };
}

export function drawFundName(random: Random, style: keyof typeof FUND_STYLES): string {
  return [FUND_ISSUERS, FUND_REGIONS, FUND_THEMES[style]].map(random.drawItem).join('');
}
