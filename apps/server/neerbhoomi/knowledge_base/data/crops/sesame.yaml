- code: sesame
  seed_rate:
    per_hectare: [4, 5]
    unit: kg
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [RT 351, GT 10, TKG 22, GT 3]}
    - {names: [TMV 7, VRI 3, SVPR 1], regions: [tamil_nadu]}
  duration_days: [80, 95]
  nutrients:
    unit: kg_per_hectare
    total: {n: 35, p2o5: 23, k2o: 23}
    rainfed_fraction: 0.67
    splits:
      - {stage: sowing, day: 0, n: 35, p2o5: 23, k2o: 23}
    advice:
      en: This is for an irrigated crop; a rainfed one needs about two thirds.
      hi: यह मात्रा सिंचित फसल की है; असिंचित में करीब दो तिहाई दें।
      ta: இது இறவைப் பயிருக்கான அளவு; மானாவாரிக்கு மூன்றில் இரண்டு பங்கு போதும்.
  growth_advice: grow_oilseed
  weed_control:
    practice: weed_short_crop
  harvest_signs:
    en: Cut when the leaves and lowest capsules turn yellow, before the capsules open.
    hi: पत्तियां और सबसे नीचे की फलियां पीली होने पर, फलियां फटने से पहले काटें।
    ta: இலைகளும் அடிக்காய்களும் மஞ்சளானதும், காய் வெடிக்கும் முன் அறுவடை செய்யுங்கள்.
  storage: store_oilseed
  sources: [tnau_agriculture, model_written]
