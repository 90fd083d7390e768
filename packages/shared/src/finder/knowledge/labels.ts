/** The words of a phone's own labels, such as "A Thắng Sở XD" and "Vợ bs Tuấn". */
export const LABEL_WORDS: Record<string, string> = {
  /** Stands before a name and says nothing of work. */
  address: `a, anh, c, chị, e, em, cô, chú, bác, ông, bà, dì, cậu, thím, mợ, bé, cụ, cháu, thằng, dượng,
    sếp, mr, mrs, ms, miss`,
  /** Stands before a name and says what its bearer does. */
  titleOfName: "bs, dr, bác sĩ, ls, luật sư, thầy, kts, gs, pgs, ts, ths, ds, mc, pt, hlv, ccv",
  /** "Mẹ Tôm" is Tôm's mother, and the rest of the label is about her. */
  parent: "mẹ, bố, ba, má, phụ huynh, ph, bà nội, bà ngoại, ông nội, ông ngoại",
  /** What follows is someone else: "Chồng c Lan KT". */
  relativeOf: `vợ, chồng, vk, ck, con, con trai, con gái, con rể, con dâu, người yêu, ny, bồ, bà xã,
    ông xã, wife, husband`,
  /** What follows is someone else, if it opens with a way to address them: "bạn bs Thảo". */
  linkTo: `mẹ, bố, ba, má, bạn, em, anh, chị, cháu, em trai, em gái, anh trai, chị gái, người nhà,
    hàng xóm, trợ lý, thư ký, lái xe, tài xế, giúp việc, nhân viên, lính, bn, bệnh nhân, học trò`,
  /** What follows is what they want from the user, or only a landmark. */
  labelAside: `khách, kh, hỏi, cần, muốn, mượn, nợ, xin, xin việc, ứng viên, ứng tuyển, uv, nhờ, tìm, mua,
    thuê, học, đang học, cạnh, kế, gần, đối diện, cổng, sau lưng, bên hông, bị, mê, thích, hay, nghiện,
    quen ở, gặp ở, cùng, chung, bệnh nhân, clb, nhóm, sắp, học viên, học sinh, sv, sinh viên`,
  /** Opening a label, it makes all of it a customer's order: "KH Lan - máy lạnh". */
  customerMark: "khách, kh",
  /** Saved only so as not to be answered. */
  nuisance: `spam, lừa đảo, scam, đừng nghe, không nghe, ko nghe, k nghe, không bắt máy, ko bắt máy,
    đừng bắt máy, chặn, block, làm phiền, số rác, nhầm số, mạo danh, giả danh, đa cấp, chào mời, telesale, gọi nhầm, tự xưng`,
  /** Says nothing of who: "Mẹ yêu", "Bố Viettel", "Vợ số 2". */
  endearment: `yêu, iu, yêu dấu, thân yêu, yêu quý, ơi, tôi, mình, nhà, số, mới, cũ, 1, 2, 3, sim, viettel,
    vina, mobi, vt, zalo, dđ, bàn, dear, my, love, đẻ, ruột, già, cưng`,
  givenName: `an, anh, ánh, ân, ba, bá, bách, bảo, bảy, bắc, băng, bằng, bích, biên, bình, cảnh, cát, cẩm,
    châu, chi, chí, chiến, chín, chinh, chính, chung, chương, công, cúc, cương, cường, danh, diễm,
    diệp, diệu, dịu, doanh, du, dung, dũng, duy, duyên, dương, đại, đan, đào, đạo, đạt, đăng, điệp,
    đình, định, đoàn, đô, độ, đông, đồng, đức, gia, giang, hà, hai, hải, hạnh, hào, hảo, hằng, hân,
    hậu, hiên, hiền, hiển, hiệp, hiếu, hoa, hòa, hoài, hoan, hoàn, hoàng, hồng, hợp, huân, huấn,
    huệ, hùng, huy, huyền, huỳnh, hưng, hương, hường, hữu, kha, khải, khang, khanh, khánh, khiêm,
    khoa, khôi, khuê, khương, kiên, kiệt, kiều, kim, kỳ, lam, lan, lâm, lân, lập, lê, lệ, liêm, liên,
    liễu, linh, loan, long, lộc, lợi, luân, luận, lực, lương, ly, lý, mai, mạnh, mẫn, mi, minh, my,
    mỹ, na, nam, năm, nga, ngà, ngân, nghi, nghị, nghĩa, ngọc, nguyên, nguyệt, nhã, nhàn, nhân, nhật,
    nhi, nhiên, nhung, như, ninh, oanh, phát, phi, phong, phú, phúc, phụng, phước, phương, phượng,
    quang, quảng, quân, quốc, quý, quyên, quyền, quyết, quỳnh, sang, sáng, sáu, sâm, sen, sinh, sơn,
    sương, sỹ, tài, tám, tâm, tân, tấn, thạch, thái, thanh, thành, thao, thảo, thắm, thăng, thắng,
    thế, thị, thi, thiên, thiện, thịnh, thoa, thọ, thông, thơ, thơm, thu, thuận, thục, thúy, thùy,
    thủy, thư, thương, tiên, tiến, tín, tình, toàn, toản, trà, trang, trâm, trân, trí, triều, trinh,
    trọng, trúc, trung, trường, tú, tuân, tuấn, tuệ, tùng, tuyên, tuyền, tuyến, tuyết, tư, tươi,
    tường, út, uyên, văn, vân, vi, viên, việt, vinh, vĩnh, vũ, vui, vương, vượng, vy, xuân, xuyến,
    yên, yến`,
};

/** One relative's many names. A label that is one of them answers a question that is another. */
export const RELATIVES = [
  "mẹ, má, mạ, u, mama, mami, mom, mum, mommy, mummy, mother, mẫu hậu, bà già",
  "bố, ba, cha, tía, papa, dad, daddy, father, ông già",
  "vợ, vk, bà xã, bx, bà nhà, wife, nóc nhà",
  "chồng, ck, ông xã, ox, ông nhà, husband, hubby",
  "bà ngoại, ngoại, grandma, grandmother",
  "bà nội, nội, grandma, grandmother",
  "ông ngoại, ngoại, grandpa, grandfather",
  "ông nội, nội, grandpa, grandfather",
  "mẹ vợ, má vợ, nhạc mẫu, mother in law",
  "bố vợ, ba vợ, nhạc phụ, father in law",
  "mẹ chồng, má chồng, mother in law",
  "bố chồng, ba chồng, father in law",
  "con trai, son",
  "con gái, daughter",
  "anh trai, anh ruột, brother",
  "em trai, brother",
  "chị gái, chị ruột, sister",
  "em gái, sister",
  "người yêu, ny, girlfriend, boyfriend",
  "sếp, boss, xếp",
];

/** Initials with several readings count only in a label that names no other trade: "Hoa quả NK". */
export const AMBIGUOUS_INITIALS = "nk, nh, ta, ks, ca, bh, ck, gv, mn, hq, qc, pgd, vt";

/**
 * `short=long`, with other short forms after `/`. A short form in capitals matches only capitals.
 * Those under `label` hold only in a label, under `opening` only as its first word, and under
 * `doctor` and `teacher` only in the label of one.
 */
export const SHORTHAND = {
  anyone: `xd=xây dựng, nc=nước, kiếng=kính, cty=công ty, kt/ktoán/k toán=kế toán, n hàng=ngân hàng, b sĩ/bsi=bác sĩ, l sư=luật sư,
    x dựng=xây dựng, b hiểm=bảo hiểm, đ hòa=điều hòa, g viên=giáo viên, tdp=tổ dân phố, dv=dịch vụ, nv=nhân viên, kd=kinh doanh,
    sx=sản xuất, tk nội thất/tknt=thiết kế nội thất, vp=văn phòng, pd=phiên dịch,
    lx=lái xe, sc=sửa chữa, TD=tín dụng, HQ=hải quan, GT=giao thông, cct=chi cục thuế,
    CAP/cax=công an phường, caq/cah/catp=công an quận, bca=bộ công an, pc01/pc04/pc06/pa08/cshs/cskt/cscđ=cảnh sát,
    bsty=bác sĩ thú y, DS=dược sĩ, XN=xét nghiệm, đmt/nlmt=điện mặt trời,
    bds=bất động sản, QC=quảng cáo, mkt=marketing, ns=nhân sự, gv theo giờ/gv nhà=giúp việc,
    bv chung cư/bv tòa nhà/bv cty/bv công ty/bv cơ quan=bảo vệ, sửa đt/sửa dt=sửa điện thoại,
    sửa đh/thợ đh/lắp đh=sửa điều hòa, sửa ml/thợ ml/vs ml/lắp ml/bảo trì ml=sửa máy lạnh, sửa mt=sửa máy tính,
    sửa xm=sửa xe máy, sửa tl=sửa tủ lạnh, sửa mg=sửa máy giặt, thợ đn/sửa đn=thợ điện nước,
    đ nước/đnước=điện nước, đlạnh=điện lạnh, bhnt=bảo hiểm nhân thọ, bh xh=bảo hiểm xã hội,
    bảo hiểm xh=bảo hiểm xã hội, cq=cơ quan, vs=vệ sinh`,
  label: `ship/shiper/síp/spx=shipper, gdv=giao dịch viên, nhcsxh/nhcs/nhnn=ngân hàng, bqp=quân đội,
    c06/c03/113/cs khu vực/cs hình sự/cs kinh tế/an ninh=cảnh sát, UB=ủy ban, một cửa=bộ phận một cửa,
    tổ trưởng=tổ trưởng dân phố, NB=nhà báo, MG=môi giới nhà đất, mobile=bán điện thoại,
    kt mạng=lắp mạng, lắp cam=lắp camera, vệ sinh đh/bảo dưỡng đh/bảo trì đh/đh daikin/đh panasonic/đh casper=sửa điều hòa, garo=gara, kt điện=thợ điện, kt tòa nhà=kỹ thuật tòa nhà, báo=nhà báo, trông=trông trẻ,
    CK/broker=chứng khoán, tmv=thẩm mỹ viện, cơ động=công an, trưởng khoa=bác sĩ,
    cb=cán bộ, acc=kế toán, nấu cơm=giúp việc, đưa đón=tài xế, sở tp=sở tư pháp, đô thị=quản lý đô thị,
    tiêm=y tá,
    book vé/đặt vé/săn vé=vé máy bay, ila/apollo/vus=dạy tiếng anh`,
  opening: `ga=gas, ảnh=chụp ảnh, in=in ấn, kính=nhôm kính, CC=công chứng, KS=khách sạn,
    phở/lẩu/bún/cơm/ốc/cháo/nướng/nhậu=quán ăn, ĐN=điện nước, DL=du lịch, ĐL=điện lạnh, limo=limousine, combo=du lịch,
    móng=làm móng, cá=cá tươi, gà=gà ta, xế/tx=tài xế, nước=nước uống, vé=vé máy bay,
    cỗ=nấu cỗ, may=thợ may, hàn=thợ hàn, sắt=cửa sắt, xe=xe dịch vụ, thuốc/NT=nhà thuốc`,
  doctor: `nhi đồng=nhi khoa, đtđ=tiểu đường, DL=da liễu,
    ub=ung bướu, tk=thần kinh, TM=tim mạch, TH=tiêu hóa, HH=hô hấp,
    nđ/nđ1/nđ2/nhi=nhi khoa, sản/spk/ps/pshn/pstw=sản khoa, mắt=nhãn khoa, tim=tim mạch,
    cxk/khớp/xương=cơ xương khớp, cc/hscc/hstc=cấp cứu, đy=đông y, cđha/SA=chẩn đoán hình ảnh,
    ty=thú y, bầu/thai/hùng vương=sản khoa, niềng=niềng răng, chấn thương=chấn thương chỉnh hình,
    nt=nội tiết, nha=nha khoa, đk=đa khoa`,
  teacher: `cn=chủ nhiệm, mg=mẫu giáo, tiếng trung/tiếng hoa=dạy tiếng trung,
    tiếng hàn=dạy tiếng hàn, tiếng nhật=dạy tiếng nhật, tiếng pháp=dạy tiếng pháp,
    tiếng đức=dạy tiếng đức, dạy/trường/thể dục/bán trú=giáo viên,
    HT/HP=hiệu trưởng, ta/av/tiếng a/english/tiếng anh/anh văn=dạy tiếng anh, văn=dạy văn, lý=dạy vật lý,
    hóa=dạy hóa học, sinh=dạy sinh học, sử=dạy lịch sử, địa=dạy địa lý, vẽ=dạy vẽ, võ=dạy võ,
    đàn=dạy đàn, bơi=dạy bơi, tin=dạy tin học, nhạc=dạy nhạc, múa=dạy múa, cờ=dạy cờ vua`,
};
