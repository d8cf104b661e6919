- code: wheat
  seed_rate:
    per_hectare: 100
    unit: kg
    note:
      en: Use a quarter more seed for late sowing.
      hi: पछेती बुवाई में एक चौथाई बीज ज़्यादा लें।
      ta: தாமத விதைப்புக்குக் கால் பங்கு விதை கூடுதலாகத் தேவை.
  seed_treatment: seed_cereal
  varieties:
    - {names: [DBW 187, DBW 222, HD 3086, HD 2967]}
    - {names: [PBW 826, DBW 187, DBW 222, DBW 303, HD 3086, WH 1270], regions: [north_west]}
    - {names: [DBW 187, DBW 222, HD 2967, HD 3249, K 1006], regions: [gangetic, east]}
    - {names: [HI 1544, HI 1650, GW 322, HI 8759, GW 513], regions: [central]}
    - {names: [GW 496, GW 451, MACS 6222, Phule Samadhan], regions: [west]}
    - {names: [VL 907, HS 562, HPW 368], regions: [hills]}
    - {names: [COW (W) 1, UAS 304], regions: [south, tamil_nadu]}
  duration_days: [120, 150]
  nutrients:
    unit: kg_per_hectare
    total: {n: 120, p2o5: 60, k2o: 40}
    rainfed_fraction: 0.33
    splits:
      - {stage: sowing, day: 0, n: 60, p2o5: 60, k2o: 40}
      - {stage: crown_root, day: 21, n: 30}
      - {stage: tillering, day: 45, n: 30}
    advice:
      en: This is for an irrigated crop; a rainfed one needs about a third. On zinc-poor soil add 10 kg of zinc sulphate an acre at sowing.
      hi: यह मात्रा सिंचित फसल की है; असिंचित में करीब एक तिहाई दें। जिंक की कमी वाली मिट्टी में बुवाई पर प्रति एकड़ 10 किलो जिंक सल्फेट डालें।
      ta: இது இறவைப் பயிருக்கான அளவு; மானாவாரிக்கு மூன்றில் ஒரு பங்கு போதும். துத்தநாகம் குறைந்த மண்ணில் விதைக்கும்போது ஏக்கருக்கு 10 கிலோ ஜிங்க் சல்பேட் இடுங்கள்.
  growth_advice: grow_cereal
  weed_control:
    practice: weed_wheat
  harvest_signs:
    en: Harvest when the straw is golden and dry and the grain is hard to bite.
    hi: जब डंठल सुनहरा और सूखा हो जाए और दाना दांत से सख्त लगे, तब कटाई करें।
    ta: தாள் பொன்னிறமாகக் காய்ந்து, மணி கடிக்கக் கடினமானதும் அறுவடை செய்யுங்கள்.
  storage: store_grain
  sources: [pau_rabi, icar_rabi, cibrc_herbicides, model_written]
