- code: turmeric
  seed_rate:
    per_hectare: [1500, 2000]
    unit: kg
  seed_treatment: seed_tuber
  varieties:
    - {names: [IISR Pragati, IISR Prathibha, Rajendra Sonia, Salem]}
    - {names: [BSR 2, CO 2, Erode Local, Salem], regions: [tamil_nadu]}
  duration_days: [210, 270]
  nutrients:
    unit: kg_per_hectare
    total: {n: 150, p2o5: 60, k2o: 108}
    splits:
      - {stage: planting, day: 0, n: 25, p2o5: 60, k2o: 18}
      - {stage: establishment, day: 30, n: 25, k2o: 18}
      - {stage: vegetative, day: 60, n: 25, k2o: 18}
      - {stage: earthing_up, day: 90, n: 25, k2o: 18}
      - {stage: tuber_initiation, day: 120, n: 25, k2o: 18}
      - {stage: tuber_bulking, day: 150, n: 25, k2o: 18}
    advice: &nutrient_advice
      en: Add 10 tonnes of rotted manure and 80 kg of neem cake an acre at planting.
      hi: बुवाई पर प्रति एकड़ 10 टन सड़ी खाद और 80 किलो नीम की खली डालें।
      ta: நடும்போது ஏக்கருக்கு 10 டன் தொழு உரமும் 80 கிலோ வேப்பம் புண்ணாக்கும் இடுங்கள்.
  regional_nutrients:
    - regions: [north_west]
      unit: kg_per_hectare
      total: {n: 0, p2o5: 25, k2o: 25}
      splits:
        - {stage: planting, day: 0, p2o5: 25, k2o: 25}
      advice: *nutrient_advice
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_long_crop
  harvest_signs:
    en: Dig when the leaves have turned yellow and dried, then boil the fingers before drying them.
    hi: पत्तियां पीली होकर सूख जाएं तब खुदाई करें, फिर गांठें उबालकर सुखाएं।
    ta: இலைகள் பழுத்துக் காய்ந்ததும் தோண்டி, கிழங்கை வேகவைத்து உலர்த்துங்கள்.
  storage: store_spice
  sources: [tnau_horticulture, pau_vegetables, model_written]
