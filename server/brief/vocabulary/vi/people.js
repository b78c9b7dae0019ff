import { counting } from "../counting.js";

export default {
  marker: `đoàn, khách, ngày, đêm, người, sao, giá, báo, từ, đến, đi, cho, và, của, mình, bên, giúp,
    nhé, tháng, sạn, chào, không, với, là, có, lịch, em, ơi, được, khởi, hành, lại, đổi`,

  // The frame of an email
  mailHeader: "từ, đến, tới, gửi, đã gửi, ngày, chủ đề, tiêu đề, người gửi, người nhận",
  mailSender: "từ, người gửi",
  mailSubject: "chủ đề, tiêu đề",
  mailDivider:
    "thư gốc, tin nhắn gốc, thư được chuyển tiếp, thư đã chuyển tiếp, tin nhắn chuyển tiếp",
  wrote: "đã viết",
  signOff: "trân trọng, thân mến, thân ái, cảm ơn, cám ơn, xin cảm ơn, trân trọng cảm ơn, kính thư",
  greeting: "chào, gửi, dear",
  title: "anh, chị, cô, ông, ms, mr, em, bạn",
  company: "travel, tourist, ơi",

  // Numbers
  numeral: { ...counting(2, "hai; ba; bốn; lăm; sáu; bảy; tám; chín; mười"), 1: "mốt" },
  multiplier: { 10: "mươi, chục", 100: "trăm" },
  one: "một",
  half: "nửa, nửa ngày, buổi",
  about: "khoảng, tầm, chừng, dự kiến, tối đa, gần, còn, chốt, có",
  currency: "triệu, tr, đồng, nghìn, ngàn, vnđ, tỷ",
  age: "lớp, khối, dưới",
  thing: "tuổi, giờ, tiếng, chỗ, bữa, bàn, điểm, giường, lần, chuyến",

  // People
  people: "khách, người, thành viên, đại biểu, du khách, hành khách, ng, kh",
  member: `người lớn, nl, nhân viên, nv, học sinh, hs, sinh viên, cán bộ, cbnv, nhân sự, đại lý,
    khách hàng, phụ huynh, hội viên, cựu chiến binh, nam, nữ, bác, cụ, người thân, người nhà, bạn`,
  child: "trẻ em, trẻ, te, em bé, bé, cháu, trẻ nhỏ",
  leader: `trưởng đoàn, hdv, hướng dẫn viên, giáo viên, gv, thầy cô, lãnh đạo, tài xế, điều hành,
    sếp, giảng viên, bác sĩ, y tá, phóng viên`,
  hired: "tài xế",
  couple: "cặp, cặp đôi, cặp vợ chồng",
  room: counting(1, "phòng đơn; phòng đôi, phòng twin, phòng double; phòng ba, phòng triple"),
  roomWord: "phòng",
  party: "nhóm, gia đình",
  vehicle: "xe",
  groupOf: "đoàn, nhóm",
  countLabel: "số lượng, sl, số khách, số người, sĩ số, quân số, slk",
  total: "tổng, tổng cộng, tất cả, tổng số",
  thatIs: "tức là, gồm",
  including: "trong đó, bao gồm, kể cả, tính cả, đã gồm",
  alsoComing: "đi cùng, đi kèm, kèm, cùng, chưa kể, chưa tính",
  plus: "cộng",
  more: "thêm, nữa",
  dropOut: "hủy, huỷ, rút, không đi được, báo hủy, báo huỷ",
  lose: "bớt, giảm",
  each: "mỗi",
  capacity: "sức chứa, hội trường",
  free: "miễn phí",
};
