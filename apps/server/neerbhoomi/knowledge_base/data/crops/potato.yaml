- code: potato
  seed_rate:
    per_hectare: [3000, 4000]
    unit: kg
  seed_treatment: seed_tuber
  varieties:
    - {names: [Kufri Pukhraj, Kufri Jyoti, Kufri Bahar, Kufri Mohan, Kufri Chipsona 3]}
    - {names: [Kufri Jyoti, Kufri Girdhari, Kufri Himalini], regions: [hills, tamil_nadu]}
  duration_days: [80, 110]
  nutrients:
    unit: kg_per_hectare
    total: {n: 180, p2o5: 80, k2o: 100}
    splits:
      - {stage: planting, day: 0, n: 90, p2o5: 80, k2o: 100}
      - {stage: earthing_up, day: 30, n: 90}
    advice: &nutrient_advice
      en: Mix in about 10 tonnes of rotted manure an acre at the last ploughing.
      hi: आखिरी जुताई पर प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं।
      ta: கடைசி உழவில் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள்.
  regional_nutrients:
    - regions: [north_west]
      unit: kg_per_hectare
      total: {n: 187.5, p2o5: 62.5, k2o: 62.5}
      splits:
        - {stage: planting, day: 0, n: 93.75, p2o5: 62.5, k2o: 62.5}
        - {stage: earthing_up, day: 30, n: 93.75}
      advice: *nutrient_advice
  growth_advice: grow_tuber
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Cut the tops when they turn yellow, and dig 10 to 15 days later when the skin no longer rubs off.
    hi: बेल पीली पड़ने पर काट दें और 10 से 15 दिन बाद, छिलका पक्का होने पर खुदाई करें।
    ta: செடி மஞ்சளானதும் தழையை அறுத்து, 10 முதல் 15 நாளில் தோல் உரியாத நிலையில் தோண்டுங்கள்.
  storage: store_potato
  sources: [pau_vegetables, cibrc_herbicides, model_written]
