- code: castor
  seed_rate:
    per_hectare: [5, 10]
    unit: kg
    note:
      en: The lower rate is for hybrids.
      hi: कम मात्रा संकर किस्मों के लिए है।
      ta: குறைந்த அளவு வீரிய ஒட்டு ரகங்களுக்கானது.
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [GCH 7, GCH 8, DCH 519, ICH 66]}
    - {names: [YRCH 1, YRCH 2], regions: [tamil_nadu]}
  duration_days: [150, 210]
  nutrients:
    unit: kg_per_hectare
    total: {n: 90, p2o5: 45, k2o: 45}
    rainfed_fraction: 0.67
    splits:
      - {stage: sowing, day: 0, n: 30, p2o5: 45, k2o: 45}
      - {stage: branching, day: 30, n: 30}
      - {stage: flowering, day: 60, n: 30}
    advice:
      en: This is for an irrigated crop; a rainfed one needs about two thirds.
      hi: यह मात्रा सिंचित फसल की है; असिंचित में करीब दो तिहाई दें।
      ta: இது இறவைப் பயிருக்கான அளவு; மானாவாரிக்கு மூன்றில் இரண்டு பங்கு போதும்.
  growth_advice: grow_thinning
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Cut each spike when a few of its capsules have dried, about once a month.
    hi: जिस गुच्छे के कुछ फल सूख जाएं उसे काट लें, करीब महीने में एक बार।
    ta: குலையில் சில காய்கள் காய்ந்ததும் அதை வெட்டுங்கள்; மாதம் ஒருமுறை அறுவடை வரும்.
  storage: store_oilseed
  sources: [tnau_agriculture, model_written]
