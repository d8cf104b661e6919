- code: sunflower
  seed_rate:
    per_hectare: [5, 6]
    unit: kg
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [KBSH 44, KBSH 53, DRSH 1]}
    - {names: [PSH 2080, PSH 1962], regions: [north_west]}
    - {names: [COH 3, CO (SFV) 5], regions: [tamil_nadu]}
  duration_days: [90, 105]
  nutrients:
    unit: kg_per_hectare
    total: {n: 60, p2o5: 60, k2o: 30}
    splits:
      - {stage: sowing, day: 0, n: 30, p2o5: 60, k2o: 30}
      - {stage: budding, day: 30, n: 30}
    advice: &nutrient_advice
      en: For better seed filling spray borax at 30 grams per 15-litre tank on the heads as they open.
      hi: अच्छे दाने भरने के लिए फूल खुलते समय 15 लीटर की टंकी में 30 ग्राम बोरेक्स छिड़कें।
      ta: விதை நன்கு பிடிக்க, பூ மலரும்போது 15 லிட்டர் டேங்குக்கு 30 கிராம் போராக்ஸ் தெளியுங்கள்.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 60, p2o5: 90, k2o: 60}
      splits:
        - {stage: sowing, day: 0, n: 30, p2o5: 90, k2o: 60}
        - {stage: budding, day: 30, n: 30}
      advice: *nutrient_advice
  growth_advice: grow_oilseed
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Cut the heads when their backs turn lemon yellow and the seed is hard.
    hi: फूल का पिछला हिस्सा नींबू जैसा पीला और बीज सख्त हो जाए, तब काटें।
    ta: பூவின் பின்புறம் எலுமிச்சை மஞ்சளாகி விதை கடினமானதும் அறுங்கள்.
  storage: store_oilseed
  sources: [tnau_agriculture, pau_rabi, model_written]
