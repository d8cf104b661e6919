- code: mustard
  seed_rate:
    per_hectare: [4, 5]
    unit: kg
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [RH 725, RH 749, Giriraj, Pusa Mustard 32, NRCHB 101, Radhika]}
  duration_days: [120, 145]
  nutrients:
    unit: kg_per_hectare
    total: {n: 80, p2o5: 40, k2o: 20}
    rainfed_fraction: 0.5
    has_single_rainfed_dose: true
    splits:
      - {stage: sowing, day: 0, n: 40, p2o5: 40, k2o: 20}
      - {stage: branching, day: 35, n: 40}
    advice:
      en: 'Mustard needs sulphur: add 80 kg of gypsum an acre before sowing. A rainfed crop needs half the dose, all at sowing.'
      hi: 'सरसों को गंधक चाहिए: बुवाई से पहले प्रति एकड़ 80 किलो जिप्सम डालें। असिंचित फसल में आधी खाद, पूरी बुवाई पर दें।'
      ta: 'கடுகுக்குக் கந்தகம் தேவை: விதைக்கும் முன் ஏக்கருக்கு 80 கிலோ ஜிப்சம் இடுங்கள். மானாவாரிக்குப் பாதி அளவை அடியுரமாக இட்டால் போதும்.'
  growth_advice: grow_oilseed
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Cut in the morning when three quarters of the pods have turned yellow, before they shatter.
    hi: तीन चौथाई फलियां पीली होने पर, चटकने से पहले सुबह के समय काटें।
    ta: முக்கால் பங்குக் காய்கள் மஞ்சளானதும், வெடிக்கும் முன் காலையில் அறுவடை செய்யுங்கள்.
  storage: store_oilseed
  sources: [model_written]
