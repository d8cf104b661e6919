- code: pearl_millet
  seed_rate:
    per_hectare: [4, 5]
    unit: kg
  seed_treatment: seed_cereal
  varieties:
    - {names: [HHB 67 Improved, HHB 299, RHB 177, MPMH 17, Dhanashakti]}
    - {names: [CO 9, CO 10], regions: [tamil_nadu]}
  duration_days: [75, 95]
  nutrients:
    unit: kg_per_hectare
    total: {n: 80, p2o5: 40, k2o: 40}
    rainfed_fraction: 0.5
    splits:
      - {stage: sowing, day: 0, n: 20, p2o5: 40, k2o: 40}
      - {stage: vegetative, day: 15, n: 40}
      - {stage: tillering, day: 30, n: 20}
    advice:
      en: This is for an irrigated crop; a rainfed one needs about half. Mix in about 5 tonnes of rotted manure an acre before sowing.
      hi: यह मात्रा सिंचित फसल की है; असिंचित में करीब आधी दें। बुवाई से पहले प्रति एकड़ करीब 5 टन सड़ी गोबर खाद मिलाएं।
      ta: இது இறவைப் பயிருக்கான அளவு; மானாவாரிக்குப் பாதி போதும். விதைக்கும் முன் ஏக்கருக்கு 5 டன் மக்கிய தொழு உரம் இடுங்கள்.
  growth_advice: grow_thinning
  weed_control:
    practice: weed_short_crop
  harvest_signs:
    en: Cut the ears when the leaves have turned yellow and the grain is hard.
    hi: पत्तियां पीली और दाने सख्त हो जाएं, तब सिट्टे काटें।
    ta: இலைகள் மஞ்சளாகி மணி கடினமானதும் கதிர்களை அறுங்கள்.
  storage: store_grain
  sources: [tnau_agriculture, pau_kharif, model_written]
