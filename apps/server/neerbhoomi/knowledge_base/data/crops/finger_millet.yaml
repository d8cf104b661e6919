- code: finger_millet
  seed_rate:
    per_hectare: [5, 10]
    unit: kg
    note:
      en: The lower rate is for transplanting.
      hi: कम मात्रा रोपाई वाली फसल के लिए है।
      ta: குறைந்த அளவு நாற்று நடவுக்கானது.
  seed_treatment: seed_cereal
  varieties:
    - {names: [GPU 28, GPU 67, ML 365, VL Mandua 352]}
    - {names: [CO 14, CO 15, Paiyur 2], regions: [tamil_nadu]}
  duration_days: [95, 120]
  nutrients:
    unit: kg_per_hectare
    total: {n: 60, p2o5: 30, k2o: 30}
    splits:
      - {stage: sowing, day: 0, n: 30, p2o5: 30, k2o: 30}
      - {stage: tillering, day: 25, n: 15}
      - {stage: panicle_initiation, day: 45, n: 15}
    advice:
      en: Mix in about 5 tonnes of rotted manure an acre at the last ploughing.
      hi: आखिरी जुताई पर प्रति एकड़ करीब 5 टन सड़ी गोबर खाद मिलाएं।
      ta: கடைசி உழவில் ஏக்கருக்கு 5 டன் மக்கிய தொழு உரம் இடுங்கள்.
  growth_advice: grow_cereal
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Cut the ears as they turn brown, in two rounds if they ripen unevenly.
    hi: बालियां भूरी होने पर काटें, और एक साथ न पकें तो दो बार में काटें।
    ta: கதிர்கள் பழுப்பு நிறமானதும் அறுங்கள்; ஒரே நேரத்தில் முற்றாவிட்டால் இரண்டு முறை அறுங்கள்.
  storage: store_grain
  sources: [tnau_agriculture, model_written]
