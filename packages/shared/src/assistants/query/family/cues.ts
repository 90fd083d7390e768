import { COMMON_CUES, type CommonCue } from "../commonCues";
import { vocabulary } from "../question";

const CUES = {
  classes:
    "học,đi học,lịch học,thời khóa biểu,lớp,tiết,buổi học,ca học,vào học,vào lớp,đến trường,đến lớp,tới trường,đi tập,tập | class,classes,lesson,lessons,timetable,school,study,studies,studying,learn,learning,practice,training",
  subjects: "môn,môn học | subject,subjects",
  extra:
    "học thêm,lớp thêm,ngoại khóa,năng khiếu,học ngoài,phụ đạo | extra,extracurricular,after school,tutoring,activities",
  regular: "chính khóa,học chính,ở trường,trên trường,trên lớp | at school,regular",
  teacher:
    "dạy,giáo viên,thầy giáo,cô giáo,thầy cô,gia sư,thầy nào,cô nào,cô dạy,thầy dạy,day | teach,teaches,teacher,teachers,tutor,coach,instructor",
  pickups:
    "đón,đi đón,đưa đón,rước,đi rước,tan,tan học,tan trường,tan lớp,ra về,học xong,giờ về,mấy giờ về,về lúc | pick up,picks up,picking up,pick,picks,picking,pickup,pickups,collect,collects,collecting,get out,gets out,get home,come home",
  ends: "xong,đến mấy giờ,tới mấy giờ | finish,finishes,finishing",
  exams:
    "thi,kỳ thi,kì thi,bài thi,lịch thi,kiểm tra,bài kiểm tra,thi cử,phòng thi,ôn,ôn thi,ôn bài | exam,exams,test,tests,quiz,examination,revise,study for",
  term: "học kỳ,học kì,cuối kỳ,cuối kì,hk,hk1,hk2,học kỳ 1,học kỳ 2 | final,finals,term,semester,end of term",
  transfer: "chuyển cấp,vào 10,vào lớp 10,vào lớp 6,tuyển sinh | entrance",
  brings:
    "mang,đem,mang theo,đem theo,chuẩn bị,dặn,thích,tặng,quà,mua | bring,prepare,likes,gift,present,buy",
  breaks:
    "nghỉ,được nghỉ,kỳ nghỉ,kì nghỉ,nghỉ lễ,nghỉ học,lịch nghỉ,đi học lại,học lại | holiday,holidays,break,breaks,vacation,off,day off,back to school,go back,resume",
  off: "hủy,bị hủy,hoãn,dời,đổi lịch,học bù,thay đổi,báo nghỉ | cancelled,canceled,moved,rescheduled,changes",
  events:
    "sự kiện,đám,tiệc,đám tiệc,hiếu hỉ,hiếu hỷ,ngày lễ,ngày quan trọng,ngày đặc biệt,dịp gì,dịp nào,cỗ,lễ | event,events,occasion,occasions,celebration,celebrations,important dates,special days",
  birthday:
    "sinh nhật,ngày sinh,sinh ngày,sinh năm,sinh tháng,tuổi,mừng thọ,ai sinh,sinh vào | birthday,birthdays,born,how old,turn,turns,turning,age",
  memorial:
    "giỗ,đám giỗ,giỗ chạp,ngày giỗ,cúng giỗ,giỗ kỵ,cúng,gio | death anniversary,death anniversaries,memorial,memorials",
  anniversary:
    "kỷ niệm,kỉ niệm,kỷ niệm ngày cưới,kỉ niệm ngày cưới,kỷ niệm cưới,kỉ niệm cưới,cưới nhau,lấy nhau,kỷ niệm đám cưới,ngày cưới của tôi,ngày cưới của mình,ngày cưới của hai vợ chồng,ngày cưới vợ chồng,mình cưới,tôi cưới | anniversary,anniversaries,wedding anniversary,been married,our wedding,we get married,we got married",
  wedding:
    "cưới,đám cưới,ăn cưới,lễ cưới,tiệc cưới,cưới xin,cưới hỏi,lấy chồng,lấy vợ,hôn lễ | wedding,weddings,married,marry",
  funeral: "đám tang,đám ma,tang lễ,viếng | funeral,funerals",
  appointments: "hẹn,lịch hẹn,cuộc hẹn | appointment,appointments",
  day: "lịch,lịch trình,bận,rảnh,trống,kế hoạch,việc,hoạt động,làm gì | schedule,calendar,plans,plan,busy,free,agenda",
  members: "thành viên,mấy người,mấy con,mấy đứa con | members,family members",
  children:
    "con,các con,mấy đứa,mấy đứa nhỏ,bọn trẻ,tụi nhỏ,sắp nhỏ,lũ trẻ,bọn nhỏ,hai đứa,2 đứa,hai con,hai anh em,hai chị em,đứa,bé,các bé,các cháu,thằng,nhóc,cu,trẻ con,con cái,cả hai,cháu,thằng nhỏ,con bé,con nhỏ,thằng bé,tụi nó,chúng nó,bọn nó,hai cháu,hai bé,mấy nhóc | kids,kid,children,child,both",
  filler:
    "nhà,cả nhà,gia đình,nhà tôi,nhà ta,họ hàng,đưa,chở,đưa đi,trường,phòng,bài,dự,ăn,tròn,tuần,năm,hàng tuần,hằng tuần,mỗi tuần,một tuần,trong tuần,bao nhiêu năm,mấy năm,phân công,phụ trách,đãi,cỗ bàn,tới,đến nơi,hồ,lớp nào,đặc biệt,lớn,âm,dương,dậy | family,room,week,weekly,a week,each week,year,years,drop,drive,duty,back,last for,place,on duty",
} as const;

export type FamilyCue = CommonCue | keyof typeof CUES;
export const FAMILY_WORDS = vocabulary<FamilyCue>(COMMON_CUES, CUES);

/** By the words that a member's `relation` would have. */
export const RELATIONS = vocabulary<string>({
  "trai,son": "con trai,thằng con,cậu con trai,bé trai,quý tử | son,boy",
  "gái,daughter": "con gái,bé gái,cô con gái | daughter,girl",
  út: "con út,bé út,đứa út,thằng út,con gái út,con trai út | youngest",
  "cả,lớn,đầu": "con cả,con lớn,đứa lớn,thằng lớn,con gái lớn,con trai lớn | eldest,oldest",
});
