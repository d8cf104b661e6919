- code: cassava
  seed_rate:
    per_hectare: [12345, 17777]
    unit: setts
  seed_treatment: seed_setts
  varieties:
    - {names: [Sree Athulya, Sree Reksha, H 226]}
    - {names: [YTP 1, YTP 2, MVD 1, Sree Athulya], regions: [tamil_nadu]}
  duration_days: [240, 330]
  nutrients:
    unit: kg_per_hectare
    total: {n: 90, p2o5: 90, k2o: 240}
    rainfed_fraction: 0.5
    splits:
      - {stage: planting, day: 0, n: 45, p2o5: 90, k2o: 120}
      - {stage: earthing_up, day: 90, n: 45, k2o: 120}
    advice:
      en: This is for an irrigated crop; a rainfed one needs about half. Add 10 tonnes of rotted manure and 10 kg of zinc sulphate an acre.
      hi: यह मात्रा सिंचित फसल की है; असिंचित में करीब आधी दें। प्रति एकड़ 10 टन सड़ी खाद और 10 किलो जिंक सल्फेट डालें।
      ta: இது இறவைப் பயிருக்கான அளவு; மானாவாரிக்குப் பாதி போதும். ஏக்கருக்கு 10 டன் தொழு உரமும் 10 கிலோ ஜிங்க் சல்பேட்டும் இடுங்கள்.
  growth_advice: grow_tuber
  weed_control:
    practice: weed_long_crop
  harvest_signs:
    en: Lift when the lower leaves yellow and fall and the soil cracks around the stem.
    hi: नीचे की पत्तियां पीली होकर गिरें और तने के पास मिट्टी फटने लगे, तब खुदाई करें।
    ta: அடி இலைகள் பழுத்து உதிர்ந்து, தூரைச் சுற்றி மண் வெடித்ததும் பிடுங்குங்கள்.
  storage: store_none
  sources: [tnau_horticulture, model_written]
