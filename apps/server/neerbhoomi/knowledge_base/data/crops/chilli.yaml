- code: chilli
  seed_rate:
    per_hectare: [250, 1000]
    unit: g
    note:
      en: The dates and seed are for the nursery; transplant at four to six weeks, and use the lower rate for hybrids.
      hi: तारीख और बीज नर्सरी के लिए हैं; चार से छह हफ्ते की पौध रोपें, और संकर किस्म में कम मात्रा लें।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; நான்கு முதல் ஆறு வார நாற்றை நடுங்கள், வீரிய ஒட்டு ரகத்துக்குக் குறைந்த அளவு போதும்.
  seed_treatment: seed_nursery
  varieties:
    - {names: [Arka Meghana, Kashi Anmol, Pusa Jwala, CH 27]}
    - {names: [LCA 334, Arka Meghana, Byadgi], regions: [south]}
    - {names: [K 2, CO 4, CO 1 hybrid], regions: [tamil_nadu]}
  duration_days: [70, 180]
  nutrients:
    unit: kg_per_hectare
    total: {n: 120, p2o5: 80, k2o: 80}
    splits:
      - {stage: planting, day: 0, n: 30, p2o5: 80, k2o: 80}
      - {stage: vegetative, day: 30, n: 30}
      - {stage: flowering, day: 60, n: 30}
      - {stage: fruit_development, day: 90, n: 30}
    advice:
      en: This is for hybrids; ordinary varieties need about half. Mix in about 10 tonnes of rotted manure an acre before planting.
      hi: यह मात्रा संकर किस्मों की है; साधारण किस्मों में करीब आधी दें। रोपाई से पहले प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं।
      ta: இது வீரிய ஒட்டு ரகத்துக்கான அளவு; சாதாரண ரகங்களுக்குப் பாதி போதும். நடும் முன் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Pick green chillies when they are firm and full-sized, and those for drying when fully red.
    hi: हरी मिर्च पूरी बढ़कर सख्त होने पर और सुखाने वाली मिर्च पूरी लाल होने पर तोड़ें।
    ta: பச்சை மிளகாயை முழு வளர்ச்சியிலும், வற்றலுக்கானதை நன்கு சிவந்த பின்னும் பறியுங்கள்.
  storage: store_spice
  sources: [pau_vegetables, tnau_horticulture, model_written]
