import { COMMON_CUES, type CommonCue } from "../commonCues";
import { vocabulary } from "../question";

const CUES = {
  spending:
    "chi,tiêu,xài,chi tiêu,tiêu xài,chi phí,chi ra,tiêu pha,tốn,tốn kém,ngốn,tiền ra,khoản chi,đã trả,trả tiền,đóng tiền,vung tay,phung phí,hao | spend,spent,spending,expense,expenses,expenditure,cost,costs,paid for,pay for,outgoings,purchase,purchases,splurge,splurged,blow,blew",
  pays: "trả,đóng,mua,sắm,nộp,thanh toán,mừng,biếu,đổ,giá,bỏ ra | pay,paid,buy,bought,price,bill,bills,gave",
  income:
    "thu,thu nhập,kiếm được,thu về,thu vào,tiền vào,tiền về,khoản thu,nguồn thu,nhận được,lãnh,lĩnh | income,earn,earned,earnings,make,made,received,receive,came in,get paid,got paid,collect",
  balance:
    "thu chi,số dư,dư,còn dư,dư ra,để dành,tiết kiệm,để ra,cân đối,âm,thâm hụt,bội chi,tài chính,tiền nong,thu trừ chi,còn bao nhiêu,còn lại bao nhiêu,còn được,đủ bù,đủ tiêu,đủ chi,đủ xài,lố,vượt thu,du | balance,save,savings,net,left over,surplus,finances,cash flow,in the red",
  saved: "lưu,đã lưu,lưu lại | saved",
  money:
    "tiền,khoản,đồng,giao dịch,món | money,transaction,transactions,entries,payment,payments,amount",
  howMuch: "bao nhiêu tiền,hết bao nhiêu,mất bao nhiêu,nhiêu tiền,hết nhiêu,hết mấy | how much",
  entries:
    "khoản nào,khoản gì,những khoản,các khoản,món nào,món gì,khoản chi nào,giao dịch nào,lần nào",
  category:
    "hạng mục,danh mục,mục,nhóm,mảng,vào đâu,vào việc gì,cho việc gì,vào gì,cho gì,vào cái gì,đi đâu hết,theo loại | category,categories,breakdown,where did",
  month:
    "tháng nào,từng tháng,mỗi tháng,theo tháng,một tháng,hàng tháng | which month,by month,each month,per month,monthly,a month",
  day: "mỗi ngày,một ngày,theo ngày,từng ngày | per day,a day,daily,each day",
  ever: "từng,từ trước đến nay,từ trước tới giờ,từ trước đến giờ,trước giờ,xưa nay | ever,all time,of all time",
  average: "trung bình,bình quân | average",
  most: "đắt nhất,mắc nhất,nặng nhất,tốn nhất | most expensive,priciest",
  least: "rẻ nhất | cheapest",
  above: "trên,lớn hơn,vượt,quá,trở lên | over,above,more than,at least",
  below: "dưới,nhỏ hơn,chưa tới,chưa đến | under,below,less than",
  restaurant:
    "nhà hàng,quán,quán ăn,chỗ ăn,tiệm ăn,quán nhậu,ăn ở,ăn gì,đi ăn,ăn đâu,nhậu,ăn tối,ăn trưa,muốn ăn,nào ăn,để ăn | restaurant,restaurants,eat,dinner,lunch,dine,place to eat,places to eat",
  lodging:
    "khách sạn,chỗ ở,chỗ nghỉ,nơi ở,lưu trú,nhà nghỉ,nghỉ ở,ngủ ở,ngủ,resort,homestay,nghỉ dưỡng,chỗ ngủ,đặt phòng | hotel,hotels,stay,lodging,accommodation,sleep,resorts",
  gift: "quà,mua quà,quà tặng,quà biếu,đặc sản,cửa hàng quà,tiệm quà,làm quà | gift,gifts,gift shop,gift shops,present,presents,souvenir,souvenirs",
  places:
    "địa điểm,chỗ,nơi,cửa hàng,tiệm,chỗ nào,nơi nào,địa chỉ | place,places,spot,spots,shop,shops,address",
  contact:
    "liên hệ,liên lạc,hỏi thăm,gọi,gọi điện,gặp,gặp mặt,nói chuyện,trò chuyện,nhắn tin,thăm,trao đổi,bàn chuyện,bàn gì,bàn với,bàn về,giữ liên lạc,kết nối,bỏ bê,bỏ quên,rủ,tâm sự | contact,contacted,call,called,talk,talked,speak,spoke,spoken,meet,met,seen,saw,in touch,catch up,caught up,reach out,reconnect,discuss,discussed,chat,check in,neglected,neglecting,ping,text",
  neglected:
    "lâu rồi,lâu quá,lâu ngày,lâu lắm,lâu chưa,lâu không,đến hạn,quá hạn,tới hạn,đến lúc,tới lúc,đến lịch,bỏ bê,bỏ quên,nên,cần,phải,chưa | a while,a long time,ages,overdue,due,should,need to,neglected,neglecting,lost touch,not",
  oldest: "lâu nhất | longest",
  people:
    "quen,quen biết,người quen,bạn bè,danh bạ,mối quan hệ,thân,thân thiết,nhờ,giới thiệu | contacts,friend,friends,network,close,closest,acquaintances,do i know,know any,know a,know anyone,know someone",
  facts:
    "thích,sở thích,nghề,làm nghề,làm việc,công tác,làm ở,công ty,cơ quan,chức vụ,chức,sống,quê,thành phố,là ai,là người | likes,work,works,job,company,title,live,lives,based,city,who is",
  filler:
    "nhận,kiếm,việc,ngon,hợp,phù hợp,gợi ý,tốt,đẹp,ổn,đồ,bán,gần,khu,khu vực,đặt,vô,tới đó,sổ,vậy là,riêng tiền,tất tần tật,thành,bằng,thèm,đem,hay ăn,hay đi,cả nhà,gia đình,đồng nào,hồi đó | good,nice,recommend,recommendation,suggest,suitable,near,book,booking,log,logged,recorded,single,come,came,arrive,arrived,total,went,sells,serves,craving,list,family,trip",
} as const;

export type PersonalCue = CommonCue | keyof typeof CUES;
export const PERSONAL_WORDS = vocabulary<PersonalCue>(COMMON_CUES, CUES);
