import type { Trades } from "../types";

export const TEXTILES: Trades = {
  garments: {
    vi: "xưởng may",
    en: "garment maker",
    topics: `may mặc, dệt may, công ty may, may gia công, gia công may, garment, apparel, sewing,
      clothing factory, chuyền may, may xuất khẩu, hàng may, fob + may, cmt`,
  },
  uniforms: {
    vi: "xưởng may đồng phục",
    en: "uniform maker",
    is: "garments",
    or: "garments",
    topics: "đồng phục, áo thun, in áo, áo nhóm, uniform, t shirt",
    needs: "áo/shirt + @staff/cả công ty/in logo/giống nhau/team",
    clues: "áo, mặc, giống nhau, in logo, polo, shirt, wear",
  },
  fabric: {
    vi: "nhà cung cấp vải",
    en: "fabric supplier",
    topics: `vải, dệt, nhuộm, sợi, vải vóc, fabric, textile, yarn, cloth, vải thun, vải kate,
      vải lanh, linen, denim, cotton, weaving, weaver`,
    clues: "mét vải, cây vải, chất liệu, cotton",
  },
  footwear: {
    vi: "xưởng giày da",
    en: "shoe maker",
    names: "shoemaker, thợ đóng giày",
    topics: `giày, giày dép, da giày, đồ da, túi xách, footwear, shoe, leather, handbag, đóng giày,
      sandal, sneaker, dép, làm dép`,
    clues: "dép, đế",
  },
  screenPrinting: {
    vi: "xưởng in lụa",
    en: "screen printer",
    or: "printing, uniforms",
    topics: "in lụa, in lưới, in vải, in chuyển nhiệt, screen printing",
  },
  embroidery: {
    vi: "xưởng thêu",
    en: "embroiderer",
    is: "garments",
    topics: "thêu, thêu vi tính, thêu tay, embroidery",
  },
  dyeing: {
    vi: "xưởng nhuộm",
    en: "dye house",
    is: "fabric",
    topics: "nhuộm vải, dệt nhuộm, wash jean, dyeing",
  },
  trims: {
    vi: "nhà cung cấp phụ liệu may",
    en: "garment trims supplier",
    is: "fabric",
    topics: "phụ liệu, phụ liệu may, dây kéo, khóa kéo, cúc áo, nút áo, chỉ may, zipper, button",
  },
  patternMaker: {
    vi: "thợ rập",
    en: "pattern maker",
    is: "garments",
    topics: "làm rập, thiết kế rập, ra rập, may mẫu",
  },
  flags: {
    vi: "xưởng may cờ",
    en: "flag maker",
    topics: "may cờ, cờ phướn, lá cờ, flag",
  },
  tannery: {
    vi: "xưởng thuộc da",
    en: "tannery",
    topics: "thuộc da, da thuộc, tanner",
  },
  knitwear: {
    vi: "xưởng dệt len",
    en: "knitter",
    is: "garments",
    topics: "đan len, móc len, dệt kim, áo len, knitting, knitwear, crochet",
  },
  bags: {
    vi: "xưởng may ba lô và túi",
    en: "bag maker",
    is: "garments",
    topics: "ba lô, balo, túi vải, túi canvas, cặp sách, backpack, tote bag",
  },
  rainwear: {
    vi: "xưởng áo mưa và ô dù",
    en: "raincoat and umbrella maker",
    topics: "áo mưa, ô dù, dù cầm tay, raincoat, umbrella",
  },
  silk: {
    vi: "người bán lụa",
    en: "silk merchant",
    is: "fabric",
    or: "fabric, silkworms",
    topics: "lụa, tơ lụa, đũi, gấm, silk",
  },
};
