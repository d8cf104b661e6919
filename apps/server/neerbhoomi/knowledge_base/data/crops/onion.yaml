- code: onion
  seed_rate:
    per_hectare: [8, 10]
    unit: kg
    note:
      en: The dates and seed are for the nursery; transplant at six to eight weeks.
      hi: तारीख और बीज नर्सरी के लिए हैं; छह से आठ हफ्ते की पौध रोपें।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; ஆறு முதல் எட்டு வார நாற்றை நடுங்கள்.
  seed_treatment: seed_nursery
  varieties:
    - {names: [Bhima Shakti, Bhima Super, Agrifound Light Red, Agrifound Dark Red, NHRDF Red 3]}
    - {names: [CO (On) 5, CO 4, Arka Kalyan], regions: [tamil_nadu]}
  duration_days: [100, 130]
  nutrients:
    unit: kg_per_hectare
    total: {n: 100, p2o5: 50, k2o: 50}
    splits:
      - {stage: planting, day: 0, n: 50, p2o5: 50, k2o: 50}
      - {stage: vegetative, day: 30, n: 25}
      - {stage: bulb_formation, day: 45, n: 25}
    advice:
      en: Add 8 tonnes of rotted manure and 12 kg of sulphur an acre before planting. Urea after 60 days gives thick necks and bulbs that do not keep.
      hi: रोपाई से पहले प्रति एकड़ 8 टन सड़ी खाद और 12 किलो गंधक डालें। 60 दिन के बाद यूरिया देने से गर्दन मोटी होती है और प्याज़ टिकता नहीं।
      ta: நடும் முன் ஏக்கருக்கு 8 டன் தொழு உரமும் 12 கிலோ கந்தகமும் இடுங்கள். 60 நாளுக்குப் பின் யூரியா இட்டால் கழுத்து தடித்து, வெங்காயம் இருப்புத் தாங்காது.
  growth_advice: grow_tuber
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Lift when about half of the tops have fallen over, and stop watering 10 to 15 days before.
    hi: करीब आधे पौधों की गर्दन गिर जाए तब उखाड़ें, और उससे 10 से 15 दिन पहले पानी बंद कर दें।
    ta: பாதித் தாள்கள் சாய்ந்ததும் பிடுங்குங்கள்; அதற்கு 10 முதல் 15 நாள் முன்பே நீரை நிறுத்துங்கள்.
  storage: store_onion
  sources: [pau_vegetables, cibrc_herbicides, model_written]
