/** What questions to every assistant are made of. */
export const COMMON_CUES = {
  me: "tôi,mình,tui,tớ,tao,anh,chị,của em,em có,em cần,em phải,em còn,em đang,em đã,toi | i,my,me,mine,myself",
  follows:
    "thì sao,thế còn,vậy còn,còn lại thì sao,riêng,chỉ,thôi,trong đó,trong số đó,cụ thể,chi tiết,chiếm | what about,how about,only,just,instead,of those,of these,among them,details",
  refers:
    "đó,đấy,ấy,nó,họ,kia,anh ấy,chị ấy,cô ấy,bạn ấy,cậu ấy,ông ấy,bà ấy,em ấy,ảnh,cổ,việc này,vụ này,cái này,người này,khoản này,môn này,quán này,chỗ này,khách này,cuộc này,hôm đó,hôm ấy,ngày đó,cậu ta,anh ta,cô ta,chị ta,ông ta,bà ta,hắn,tụi nó,chúng nó,bên đó,bên ấy,cái nào,trong đấy | he,she,him,her,his,it,its,that,they,them,their,those,that one,that day,which one,which ones,which of,the one,the first one",
  count: "bao nhiêu,mấy,nhiêu,số lượng,đếm,may | how many,number of,count",
  who: "ai,người nào,những ai,nhân viên nào,bạn nào,đứa nào,bé nào,của ai | who,whom,whose,anyone,anybody,someone,which person",
  where:
    "ở đâu,đâu,chỗ nào,nơi nào,địa điểm,địa chỉ,phòng nào,phòng mấy,đường nào,phòng gì,tầng mấy,dau | where,address,location,venue,which room,what room",
  when: "khi nào,bao giờ,lúc nào,ngày nào,hôm nào,bữa nào,ngày mấy,thứ mấy,ngày bao nhiêu,chừng nào,hồi nào,buổi nào,ngày dương,dương lịch,âm lịch,ngày âm,bao lâu,mấy ngày,bao nhiêu ngày,mấy hôm,thời gian | when,what day,which day,which days,what days,what date,date,how long,how many days,days,lunar,solar",
  clock: "mấy giờ,giờ nào,giờ giấc | what time,time,times",
  most: "nhiều nhất,lớn nhất,cao nhất,to nhất,nhất,đứng đầu,nhiều hơn cả | most,biggest,largest,highest,top,main",
  least: "ít nhất,nhỏ nhất,thấp nhất | least,fewest,smallest,lowest",
  next: "tiếp theo,kế tiếp,sớm nhất,đầu tiên,kế,tới đây,trước tiên | next,soonest,earliest,first",
  nearest: "gần nhất | nearest,closest",
  last: "lần cuối,cuối cùng,lần trước,mới nhất,gần đây nhất,lần gần nhất,muộn nhất,trễ nhất | last,last time,latest,most recent,most recently",
  coming:
    "sắp tới,sắp,sắp đến,thời gian tới,tới,sẽ,tương lai | upcoming,coming up,coming,soon,ahead,planned,future",
  past: "đã,vừa,vừa rồi,vừa qua,gần đây,dạo này,mới đây,từng,hồi,trước đây | did,was,were,recently,lately,recent,already,past,previous,had",
  now: "bây giờ,giờ này,lúc này,hiện giờ | right now,now,at the moment",
  remaining: "còn,còn lại,nữa | left,remaining,still,rest",
  compare:
    "so với,so sánh,hơn,nhiều hơn,ít hơn,chênh,chênh lệch,tăng,giảm | compare,compared,versus,than,more,less,difference,higher,lower",
  excludes:
    "không tính,không kể,trừ,ngoại trừ,trừ ra,bỏ,bỏ qua,ngoài | except,excluding,without,apart from,other than,besides,not counting",
  relates:
    "sau khi,trước khi,trùng,đụng nhau | clash,clashes,conflict,conflicts,overlap,nothing,none,right after,right before,after the,before the,after my,before my",
  or: "và,hoặc,hay,lẫn | and,or",
  beyond:
    "viết,soạn giúp,soạn cho,dịch giúp,làm sao,làm thế nào,làm cách nào,lời khuyên,tư vấn giúp,thời tiết,kể chuyện,xóa,đánh dấu | write,draft,translate,advice,advise,how can,how do i,how to,how should,weather,joke,delete,mark",
  greets:
    "chào,xin chào,alo,cảm ơn,cám ơn,giúp được gì,làm được gì,bạn là ai,em là ai | hi,hello,hey,thanks,thank you,help,what can you do,who are you",
  filler: `à,á,ạ,ơi,ủa,ờ,ừ,ê,nhỉ,nhể,nhé,nha,nhá,nhen,nghen,hả,hở,hử,ha,hen,ta,vậy,thế,nè,nà,đây,này,nay,nhở,chứ,chớ,cơ,mà,đi,với,luôn,hết,cả,lắm,quá,ghê,ok,dạ,
    em,bạn,trợ lý,cho tôi,cho mình,cho anh,cho chị,cho em,cho tui,giúp tôi,giúp mình,giúp anh,giúp chị,giúp em,giùm tôi,giùm anh,giùm chị,giùm tui,hộ tôi,hộ anh,hộ chị,hộ mình,nhắc tôi,nhắc anh,nhắc chị,báo tôi,báo anh,tôi biết,tôi xem,tôi hỏi,tôi muốn,mình muốn,anh muốn,chị muốn,anh hỏi,chị hỏi,anh xem,chị xem,anh quên,chị quên,tôi quên,
    giúp,giùm,dùm,hộ,làm ơn,vui lòng,xin,hãy,cho,xem,coi,biết,hỏi,nói,kể,báo,nhắc,nhắc lại,liệt kê,danh sách,hiển thị,hiện,mở,tìm,tra,tra cứu,kiểm tra giúp,kiểm tra xem,kiểm tra giùm,check,tóm tắt,tổng hợp,thống kê,điểm qua,thông tin,nội dung,tên,nhớ,quên,mất,muốn,thử,chút,xíu,tí,cái,
    có,không,chưa,phải,cần,nên,được,bị,đang,vẫn,cũng,đều,lại,rồi,là,thì,của,ở,tại,vào,lúc,từ,đến,trong,về,trên,ra,lên,qua,sang,theo,để,khi,nếu,do,bên,cùng,mới,ngay,đúng,thật,thực,chính xác,khoảng,tầm,chừng,cỡ,rơi,nhằm,diễn ra,tổ chức,bắt đầu,kết thúc,kéo dài,liên quan,gồm,bao gồm,thuộc,dành,có thể,định,dự định,dự kiến,tính,
    gì,nào,sao,tại sao,vì sao,ra sao,thế nào,như thế nào,như nào,những,các,mọi,một,vài,tất cả,toàn bộ,hết thảy,tổng,tổng cộng,tổng số,cả thảy,từng cái,mỗi,nhiều,khác,điều,chuyện,thứ,vụ,loại,phần,số,lần,đợt,dịp,ngày,hôm,bữa,buổi,giờ,người,hiện tại,hiện nay,hiện có,đáng chú ý,chú ý,lưu ý,đặc biệt,làm,ghi,ghi chú,thường,hay là,trước,sau,nhà mình,chúng ta,chúng tôi,tụi mình,bọn mình,a,c,sếp,trời,ồ,ấy nhỉ,mãi,suốt,hoài,chắc,hình như,liệu,hay sao,phải không,đúng không,rốt cuộc,tóm lại,nói chung,sơ,nhanh,ngắn gọn,rõ,kỹ,đủ,trúng,đứng ra,có mặt,ngồi,nằm,ghé,lo,mấy cái,một số,khâu,chỗ đó,dạo,độ,sau này,vô,vs,nhớ ra,để mắt,quan tâm tới,thêm,tiếp,tiếp tục,vẫn còn,ít,gần,xong là,cuối,đầu,giữa,vòng,kể từ,tính đến,cho đến,cho tới,bất kỳ,bất kì,bất cứ,xảy ra,khung,khung giờ,đưa,cung cấp,lên lịch,đọc,quên mất,sớm,cộng,tuần,tháng,năm | what,whats,which,why,how,is,are,am,be,been,being,do,does,doing,have,has,having,got,get,gets,getting,will,would,can,could,should,shall,must,may,need,needs,want,like,going,go,goes,
    a,an,the,this,these,there,here,any,anything,some,something,all,every,everything,each,one,ones,thing,things,stuff,else,other,not,no,yet,ever,so,far,again,also,too,really,exactly,actually,currently,current,then,ok,okay,well,
    of,on,in,at,to,for,from,by,with,about,up,out,over,into,during,until,till,before,after,as,if,but,around,between,within,per,
    please,pls,show,show me,tell,tell me,give,give me,let me,remind me,for me,list,see,view,check,look,looks,looking,find,know,summary,summarize,summarise,overview,info,information,name,names,named,called,note,notes,total,overall,altogether,
    you,your,we,us,our,s,day,happening,happen,happens,held,start,starts,starting,begin,begins,end,ends,take,takes,take place,taking,fall,falls,set,supposed,related,regarding,usually,kind,sort,much,many,rundown,recap,brief,quick,quickly,maybe,anyway,down,off,through,care,still need,sure,wondering,wonder,think,forgot,forget,remember,keep,keeping,make,put,say,said,where are we,stand,sent,send,new,big,good,long,far,break down,weekdays,plus`,
} as const;

export type CommonCue = keyof typeof COMMON_CUES;
