- code: sorghum
  seed_rate:
    per_hectare: [8, 12]
    unit: kg
  seed_treatment: seed_cereal
  varieties:
    - {names: [CSV 20, CSV 27, CSH 25, M 35-1]}
    - {names: [CO 30, CO 32, K 12], regions: [tamil_nadu]}
  duration_days: [100, 120]
  nutrients:
    unit: kg_per_hectare
    total: {n: 90, p2o5: 45, k2o: 45}
    rainfed_fraction: 0.5
    splits:
      - {stage: sowing, day: 0, n: 45, p2o5: 45, k2o: 45}
      - {stage: vegetative, day: 15, n: 22.5}
      - {stage: panicle_initiation, day: 30, n: 22.5}
    advice:
      en: This is for an irrigated crop; a rainfed one needs about half. Mix in about 5 tonnes of rotted manure an acre before sowing.
      hi: यह मात्रा सिंचित फसल की है; असिंचित में करीब आधी दें। बुवाई से पहले प्रति एकड़ करीब 5 टन सड़ी गोबर खाद मिलाएं।
      ta: இது இறவைப் பயிருக்கான அளவு; மானாவாரிக்குப் பாதி போதும். விதைக்கும் முன் ஏக்கருக்கு 5 டன் மக்கிய தொழு உரம் இடுங்கள்.
  growth_advice: grow_thinning
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Cut the heads when the grain is hard and shows a black spot at its base.
    hi: दाना सख्त हो जाए और उसकी जड़ पर काला निशान दिखे, तब भुट्टे काटें।
    ta: மணி கடினமாகி அடியில் கரும்புள்ளி தெரிந்ததும் கதிர்களை அறுங்கள்.
  storage: store_grain
  sources: [tnau_agriculture, icar_kharif, model_written]
