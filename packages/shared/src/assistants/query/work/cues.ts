import { COMMON_CUES, type CommonCue } from "../commonCues";
import { vocabulary } from "../question";

const CUES = {
  tasks:
    "việc,công việc,đầu việc,nhiệm vụ,hạng mục,phần việc,task,làm gì,làm những gì | task,tasks,work,job,jobs,todo,todos,to do,to dos,item,items,workload,working on,assignments",
  agenda:
    "lịch,lịch trình,lịch làm việc,kế hoạch,chương trình,sự kiện,bận,rảnh,trống,kín lịch,vướng lịch,kẹt lịch,hẹn,lịch hẹn,cuộc hẹn,gặp,lời nhắc,lời nhắc nhở,thời gian biểu,kín | schedule,scheduled,calendar,agenda,plate,plans,plan,busy,free,available,event,events,appointment,appointments,booked,reminder,reminders",
  meetings: "họp,cuộc họp,buổi họp,lịch họp,họp hành,cuộc | meeting,meetings,meet",
  trips:
    "công tác,chuyến,chuyến đi,đi xa,đi tỉnh,lịch công tác,bay,vắng mặt,đi vắng,nước ngoài,đi đâu | trip,trips,business trip,business trips,travel,traveling,travelling,away,out of town,fly,flying,abroad,out of office,going anywhere",
  projects: "dự án,công trình | project,projects",
  prospects:
    "khách,khách hàng,khách tiềm năng,tiềm năng,nhu cầu,cơ hội,deal,đối tác,bên nào,công ty nào,ngành,lĩnh vực,chức vụ,chức danh,cần mua,muốn mua,hỏi mua,quan tâm,đầu mối,thương vụ,mối,khách mới | customer,customers,client,clients,prospect,prospects,lead,leads,deal,deals,opportunity,opportunities,pipeline,industry,open needs,interested,buy",
  where: "khách sạn nào,nhà hàng nào,quán nào",
  free: "rảnh,nhàn,rảnh tay | free,available,capacity",
  wants: "cần,cần gì,muốn gì | need,needs,want,wants,looking for",
  won: "chốt được,đã chốt,chốt đơn,thắng,trúng,ký được,thành công,bán được,đã mua | won,win,closed",
  lost: "mất,thua,trượt,rớt,tạch,thất bại,bị mất,để mất,không thành,tuột | lost,lose",
  overdue:
    "quá hạn,trễ,trễ hạn,chậm,muộn,chậm tiến độ,trễ tiến độ,chậm trễ,lố hạn,trễ deadline,quá deadline,lỡ hạn,trễ hẹn,chậm deadline,cháy deadline,hết hạn rồi,nợ việc,bỏ sót,sót,ì ạch,lụt,tre,cham | overdue,late,behind,behind schedule,past due,delayed,missed,slipping,slipped,slip,slipped through,through the cracks",
  onTime:
    "chưa quá hạn,không quá hạn,chưa trễ,không trễ,còn hạn,trong hạn,chưa đến hạn,chưa tới hạn | not overdue,not late,not due",
  due: "hạn,đến hạn,tới hạn,hết hạn,hạn chót,thời hạn,deadline,phải xong,cần xong,phải nộp,cần nộp,cần hoàn thành,phải hoàn thành,phải làm xong,cần làm xong,gần hạn | due,deadline,deadlines,need to finish,have to finish,must finish",
  open: "chưa xong,chưa hoàn thành,chưa làm xong,chưa hoàn tất,tồn,tồn đọng,còn tồn,dang dở,đang mở,còn mở,chưa chốt,đang theo,chờ xử lý,đang chờ xử lý,chưa xử lý,chưa giải quyết | open,unfinished,outstanding,pending,incomplete,not done,not finished,not completed,not been done",
  todo: "chưa làm,chưa bắt đầu,chưa động,chưa đụng,chưa triển khai,chưa ai làm,chưa khởi động | not started,not been started,not yet started",
  doing:
    "đang làm,đang làm dở,làm dở,dở,dở dang,đang thực hiện,đang triển khai,đang chạy,đang xử lý,đang tiến hành | in progress,ongoing,underway,under way,being worked on,started",
  done: "xong,hoàn thành,hoàn tất,làm xong,đã làm,làm được,xong xuôi | done,finished,completed,finish,complete,get done,got done,accomplished",
  cancelled: "hủy,bị hủy,hủy bỏ | cancelled,canceled,dropped,called off",
  unassigned:
    "chưa giao,chưa được giao,chưa phân công,chưa có người,chưa có ai,chưa ai nhận,không ai,chưa ai,không có người,chưa gán,bỏ trống,vô chủ | unassigned,not assigned,not been assigned,no assignee,nobody,no one,no owner,without an owner,without an assignee",
  undated:
    "chưa có hạn,không có hạn,không hạn,chưa đặt hạn,chưa có deadline,không có deadline,chưa có ngày,chưa có thời hạn,không có thời hạn,chưa ghi hạn | no deadline,no due date,undated,without a deadline,without a due date,not have a deadline,not have a due date,no date",
  waiting:
    "chờ duyệt,đợi duyệt,cần duyệt,chờ tôi duyệt,chờ anh duyệt,chờ chị duyệt,cần tôi duyệt,phải duyệt | awaiting review,waiting for review,for review,to review,my review,approval,to approve",
  blocked:
    "vướng,vướng mắc,kẹt,tắc,bị chặn,đang chờ,chờ,mắc | blocked,stuck,blocking,holding up,waiting",
  important: "quan trọng,gắn sao | important,starred",
  urgent:
    "gấp,gấp nhất,khẩn,khẩn cấp,ưu tiên,làm trước | urgent,most urgent,priority,priorities,prioritize,focus",
  repeating:
    "định kỳ,lặp lại,hàng tuần,hằng tuần,hàng tháng,cố định | recurring,repeating,weekly,monthly,regular",
  progress:
    "tiến độ,đến đâu,tới đâu,tình hình,sao rồi,thế nào rồi,phần trăm,trạng thái,tình trạng,ổn,ổn không,tỷ lệ,tổng quan,xong chưa,xong hết chưa,hoàn thành chưa,kịp | progress,status,how far,percent,percentage,on track,update,coming along",
  oldest: "lâu nhất,cũ nhất,nhiều ngày nhất,nặng nhất | oldest,longest,most overdue task",
  most: "nhiều việc nhất,bận nhất,quá tải,ngập việc | busiest,overloaded,heaviest",
  least: "ít việc nhất,rảnh nhất,nhàn nhất,ít việc | lightest,least busy",
  everyone:
    "mọi người,cả team,team,nhóm,đội,công ty,cả công ty,anh em,nhân viên,cả phòng,phòng mình,phòng tôi,team mình,team tôi,nhóm mình,nhóm tôi,công ty mình,bên mình,nhân viên của tôi,tôi giao,tôi đã giao,anh giao,chị giao,từng người,mỗi người | team,my team,everyone,everybody,staff,company,people,i assigned",
  filler:
    "phụ trách,giữ,ôm,lo,nhận,đảm nhận,đảm nhiệm,thực hiện,xử lý,giải quyết,giao,được giao,phân công,chịu trách nhiệm,theo dõi,gánh,cầm,nắm,dự,tham dự,tham gia,chủ trì,chuẩn bị,làm việc,làm ăn,nộp,gửi,đơn,mua,hàng,tiền,tốn,chi phí,thiếu,đặt,lấy,ông,bà,nằm,trên tay,mô tả,lý do,ngân sách,sắp xếp,dí,đốc thúc,nhắc nhở,để ý,cập nhật,mấy giờ xong,bao giờ xong,khi nào xong,chừng nào xong,ngày nào xong,đụng,chi nhánh | assigned,assignee,responsible,charge,handling,handles,handle,owns,own,owner,working,attend,attending,lined,running,full,description,reason,worry,attention,approved,approve",
} as const;

export type WorkCue = CommonCue | keyof typeof CUES;
export const WORK_WORDS = vocabulary<WorkCue>(COMMON_CUES, CUES);
