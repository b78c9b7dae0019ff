export default {
  // Places
  origin: `từ, khởi hành từ, xuất phát từ, bay từ, đi từ, đón tại, khởi hành tại, về lại,
    công ty ở, điểm đi, điểm khởi hành, nơi khởi hành, khách ở, bay về, đón ở, xe đón,
    đón đoàn tại, tập trung tại, điểm đón`,
  transit: "quá cảnh, nối chuyến",
  straight: "thẳng",
  airport: "sân bay",
  dayTrip: "trong ngày",
  placeWord: "vịnh, đảo, tp, thành phố, phố cổ",
  then: "rồi, sau đó",

  // Hotels
  star: "sao",
  grade: {
    3: "bình dân, tiêu chuẩn, giá rẻ, tiết kiệm",
    5: "sang trọng, cao cấp, hạng sang, năm sao",
  },
  twoFaced: "tiêu chuẩn, giá rẻ, tiết kiệm",
  hotel: "khách sạn, ks, lưu trú",
  boat: "du thuyền, tàu",
  notHotel: "nhà hàng, dịch vụ",

  // Small words
  and: "và",
  or: "hoặc, hay",
  with: "với",
  at: "ở, tại",
  linkVerb: "là",
  contrast: "nhưng, nên, tuy nhiên",
  because: "vì, nếu",
  filler: "đi, ghé, cần, muốn, ở, tại, vào, ra, lấy, tham quan, qua, cho, điểm, lại, nữa",

  // Wishes
  wish: "yêu cầu, cần, muốn, lưu ý",
  perHead: "/người, /khách, mỗi người",
  programType: { incentive: "khen thưởng", meeting: "hội nghị, hội thảo" },
  event: { conference: "hội nghị, hội thảo, phòng họp" },
  diet: { vegetarian: "ăn chay", allergy: "dị ứng" },
  mobility: "xe lăn, đi lại khó khăn",
  pace: { relaxed: "nhẹ nhàng, thong thả, nghỉ dưỡng" },
  interest: {
    culture: "văn hóa, văn hoá",
    history: "lịch sử, bảo tàng",
    food: "ẩm thực",
    nature: "thiên nhiên",
    beach: "tắm biển",
    cruise: "du thuyền",
    markets: "mua sắm",
    community: "từ thiện",
  },
  guideLanguage: { en: "tiếng anh", vi: "tiếng việt" },
  goesTo: "đi",
};
