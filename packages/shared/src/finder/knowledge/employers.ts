/**
 * Employers that go by several names, under the trade that working there implies, if any. An employer
 * is its name followed by its aliases, separated by `/`. Any other is looked for as it is written.
 */
export const EMPLOYERS: Record<string, string> = {
  bank: `Vietcombank/vcb/vietcom/việt com/việt com bank/việt côm bank/vietcom bank/ngân hàng ngoại thương,
    VietinBank/vietin/ctg/vtb/vietin bank/việt tin bank/ngân hàng công thương,
    Agribank/agri/nhno/agri bank/ngân hàng nông nghiệp, BIDV/bidv/ngân hàng đầu tư và phát triển,
    Techcombank/tcb/techcom/tech com/techcom bank/tech com bank/ngân hàng kỹ thương,
    VPBank/vpb/vp bank, MB Bank/mbbank/mbb/MB/ngân hàng quân đội/nh quân đội/ngân hàng mb,
    ACB/acb/ngân hàng á châu, Sacombank/sacom/stb/sacom bank, TPBank/tpb/tp bank/ngân hàng tiên phong,
    HDBank/hdb/hd bank, VIB/vib, SHB/shb, OCB/ocb, MSB/msb/maritime bank/ngân hàng hàng hải, SCB/scb,
    Eximbank/exim/eximb/eib, SeABank/sea bank, LPBank/lpb/lienviet/liên việt/lienvietpostbank,
    ABBank/abb/ngân hàng an bình, Nam A Bank/ngân hàng nam á/nam á, Bac A Bank/ngân hàng bắc á/bắc á,
    PVcomBank/pvcom, NCB/ncb, Kienlongbank/klb/nh kiên long, HSBC/hsbc, Shinhan/shinhan bank, Woori,
    Standard Chartered, Citibank/citi, UOB/uob`,
  securities:
    "SSI/ssi, VNDirect/VND, HSC/hsc, VPS/vps, TCBS/tcbs, Vietcap/vcsc, MBS/mbs, Mirae Asset/mirae",
  lifeInsurance: `Prudential/pru, Manulife/manu, Dai-ichi/daiichi, AIA/aia, Generali, FWD/fwd,
    Sun Life/sunlife, Chubb, Hanwha, Cathay, MB Ageas`,
  propertyInsurance: "PVI/pvi, PJICO/pjico, PTI/pti, MIC, BIC",
  insurance: "Bảo Việt/baoviet",
  auditor: "KPMG/kpmg, Deloitte, PwC/pwc, EY/ernst young, Grant Thornton",
  telecom: "Viettel, VNPT/vnpt/vinaphone, MobiFone",
  powerCompany: "EVN/evn",
  television: "VTV/vtv/đài truyền hình việt nam, HTV/htv",
  aviation: "Vietnam Airlines/vna, Vietjet/viet jet, Bamboo Airways",
  healthcare: `Bạch Mai/BM/bvbm, Việt Đức/bv vđ, Chợ Rẫy/bvcr/bv cr, Viện 108/108/bệnh viện 108/bv108,
    Viện 103/103/bệnh viện 103/bv103, Bệnh viện 175/175/bv175, Xanh Pôn/saint paul, Thanh Nhàn, Vinmec`,
  "": "FPT/fpt, Samsung/sam sung/sev/sevt, Vingroup/vin, Vinamilk/vnm, Hòa Phát/hpg, PetroVietnam/pvn",
};
