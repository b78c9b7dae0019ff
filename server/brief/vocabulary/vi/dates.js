import { counting } from "../counting.js";

export default {
  // Dates
  monthWord: "tháng, thg, th, t",
  month: { 1: "tháng giêng, tháng một", 4: "tháng tư", 5: "tháng năm" },
  yearWord: "năm",
  weekday: counting(
    0,
    `chủ nhật, cn; thứ hai, thứ 2; thứ ba, thứ 3; thứ tư, thứ 4; thứ năm, thứ 5;
    thứ sáu, thứ 6; thứ bảy, thứ 7`,
  ),
  relativeDay: counting(1, "ngày mai, sáng mai; ngày kia, ngày mốt"),
  coming: "tuần này, tới, này",
  nextMonth: "tháng sau, tháng tới",
  nextYear: "năm sau, sang năm",
  dayWord: "ngày, mùng, sáng, chiều, tối, hôm",
  dayNumber: "ngày",
  night: "đêm, đ",
  day: "ngày, n",
  week: { 1: "tuần" },
  to: "đến, tới, đến hết, sang, lên, xuống, thành",
  from: "từ",
  arrive: `khởi hành, bắt đầu, nhận phòng, xuất phát, ngày đi, đi, ngày đến, đón, hạ cánh,
    bay vào, bay ra, có mặt, đến nơi, tới nơi, đáp, xe đón, đón ở`,
  goHome: "về, kết thúc, trả phòng, ngày về, tiễn, rời, rời đi",
  deadline: "trước, hạn, chậm nhất, hạn chót",
  paperwork:
    "báo giá, phản hồi, cọc, đặt cọc, thanh toán, hóa đơn, hoá đơn, họp, trình, duyệt, hợp đồng",
  occasion: "sinh nhật, kỷ niệm",
  tripWord: "đoàn, tour, thời gian, lịch, lịch trình, chuyến đi",
  spare: "tự do",
  notice: "trong vòng",
  extend: "kéo dài",
  shorten: "rút ngắn, bớt",
  later: "lùi, muộn hơn, hoãn",
  earlier: "sớm hơn, sớm",
  datesOpen: "chưa chốt ngày, chưa có ngày",
  dayAfter: "hôm sau, ngày hôm sau, sáng hôm sau",
  validity: "hiệu lực, áp dụng",
  journey: "tour, đoàn, chuyến đi, du lịch, khách sạn, pax",
};
