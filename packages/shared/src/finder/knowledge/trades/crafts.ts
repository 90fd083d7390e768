import type { Trades } from "../types";

export const CRAFTS: Trades = {
  crafts: {
    vi: "nghệ nhân thủ công",
    en: "artisan",
    names: "nghệ nhân, craftsman",
    topics: "thủ công mỹ nghệ, mỹ nghệ, handmade, handicraft",
  },
  ceramics: {
    vi: "người làm gốm sứ",
    en: "potter",
    topics: "gốm, gốm sứ, bát tràng, ấm chén, ceramic, pottery, porcelain",
  },
  incense: {
    vi: "người làm nhang và trầm",
    en: "incense maker",
    topics: "trầm hương, nhang, nến thơm, agarwood, incense, candle, làm nến, bán nến",
  },
  lacquer: {
    vi: "nghệ nhân sơn mài",
    en: "lacquer artist",
    is: "crafts",
    topics: "sơn mài, khảm trai, lacquer, lacquerware",
  },
  rattan: {
    vi: "nghệ nhân mây tre",
    en: "rattan weaver",
    is: "crafts",
    topics: `mây tre, mây tre đan, đan lát, tre nứa, lục bình, rattan, bamboo, wicker, basket,
      basketry, đan giỏ`,
  },
  lanterns: {
    vi: "người làm đèn lồng",
    en: "lantern maker",
    is: "crafts",
    topics: "đèn lồng, lồng đèn, lantern",
  },
  mats: {
    vi: "người dệt chiếu",
    en: "mat weaver",
    is: "crafts",
    topics: "chiếu cói, dệt chiếu, sedge mat",
  },
  hats: {
    vi: "người làm nón",
    en: "hat maker",
    is: "crafts",
    names: "milliner",
    topics: "nón lá, làm nón, mũ nón, conical hat",
  },
  brocade: {
    vi: "người dệt thổ cẩm",
    en: "brocade weaver",
    is: "crafts",
    topics: "thổ cẩm, brocade",
  },
  bronze: {
    vi: "nghệ nhân đúc đồng",
    en: "bronze caster",
    is: "foundry",
    topics: `đúc đồng, đúc chuông, đồ đồng, bronze, tượng đồng, lư đồng,
      cast/casting + bell/statue, chuông đồng, trống đồng`,
  },
  glassworks: {
    vi: "xưởng thủy tinh",
    en: "glassmaker",
    names: "glassblower",
    topics: "thủy tinh, pha lê, glassware",
  },
  kites: {
    vi: "người làm diều",
    en: "kite maker",
    is: "crafts",
    topics: "diều, diều sáo, kite",
  },
  folkToys: {
    vi: "nghệ nhân đồ chơi dân gian",
    en: "folk toy maker",
    is: "crafts",
    topics: "tò he, đồ chơi dân gian, đèn ông sao, figurine",
  },
  masks: {
    vi: "người làm mặt nạ và đầu lân",
    en: "mask maker",
    is: "crafts",
    topics: "mặt nạ giấy, đầu lân, giấy bồi, papier mache",
  },
  drumMaker: {
    vi: "nghệ nhân làm trống",
    en: "drum maker",
    is: "crafts",
    topics: "làm trống, bưng trống, bịt trống, @sell/@buy/@fix/@make + trống/drum",
  },
  luthier: {
    vi: "thợ làm đàn",
    en: "luthier",
    is: "instruments",
    topics: "làm đàn, đóng đàn, xưởng đàn, @make + guitar/violin",
  },
  bookbinder: {
    vi: "thợ đóng sách",
    en: "bookbinder",
    topics: "đóng sách, đóng bìa, đóng gáy, bookbinding",
  },
  handmadePaper: {
    vi: "nghệ nhân giấy dó",
    en: "papermaker",
    is: "crafts",
    topics: "giấy dó, giấy thủ công, handmade paper",
  },
  brooms: {
    vi: "người làm chổi",
    en: "broom maker",
    is: "crafts",
    topics: "chổi, chổi đót, broom",
  },
  modelMaker: {
    vi: "người làm mô hình",
    en: "model maker",
    topics: "làm mô hình, sa bàn, mô hình kiến trúc, mô hình tàu, scale model, architectural model",
  },
};
