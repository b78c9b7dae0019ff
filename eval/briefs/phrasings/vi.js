export default {
  opening: "Chào em, báo giá giúp chị đoàn này nhé. | Chào anh, bên mình có đoàn cần báo giá.",
  and: "và",
  pax: `$pax khách | đoàn $pax người | số lượng: $pax | khoảng $pax khách | $pax pax | SL $pax khách
    | $most người lớn và $few trẻ em | $most NL + $few TE | $most-$pax khách
    | $pax khách, trong đó $few trẻ em | $most học sinh và $few giáo viên`,
  dates: `từ <D/M> đến {D/M} | <DD/MM> - {DD/MM/YYYY} | <D>-{D/M/YYYY} | <D>-{D/M}
    | từ ngày <D [tháng] M> đến ngày {D [tháng] M [năm] YYYY} | từ <D> đến {D [tháng] M}
    | đi <D/M> về {D/M} | khởi hành <DD/MM/YYYY>, $days ngày $nights đêm | $daysN$nightsĐ từ <D/M>
    | từ <dddd D/M> đến {dddd D/M} | từ <D/M (dddd)> đến {D/M (dddd)} | <DD.MM.YYYY> - {DD.MM.YYYY}`,
  places: "$list | đi $list | lịch trình: $list | tham quan $list",
  tier: "$tier sao | khách sạn $tier sao | ks $tier* | tiêu chuẩn $tier sao | ở resort $tier sao",
  harmless: `Độ tuổi từ 45 đến 60 tuổi. | Ngân sách 8 triệu/người. | Báo giá trước ngày 20/1 nhé.
    | Chị nghỉ phép từ 11/1 đến 15/1. | SĐT 0912 345 678. | Cần xe 45 chỗ. | Cần in 50 áo.
    | Ngân sách 5.5 triệu. | Ăn 3 bữa mỗi ngày.`,
};
