- code: tomato
  seed_rate:
    per_hectare: [150, 400]
    unit: g
    note:
      en: The dates and seed are for the nursery; transplant at four to six weeks, and use the lower rate for hybrids.
      hi: तारीख और बीज नर्सरी के लिए हैं; चार से छह हफ्ते की पौध रोपें, और संकर किस्म में कम मात्रा लें।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; நான்கு முதல் ஆறு வார நாற்றை நடுங்கள், வீரிய ஒட்டு ரகத்துக்குக் குறைந்த அளவு போதும்.
  seed_treatment: seed_nursery
  varieties:
    - {names: [Arka Rakshak, Arka Samrat, Arka Abhed, Kashi Aman, Pusa Ruby]}
    - {names: [PKM 1, COTH 3, Arka Rakshak], regions: [tamil_nadu]}
  duration_days: [70, 140]
  nutrients:
    unit: kg_per_hectare
    total: {n: 150, p2o5: 62.5, k2o: 62.5}
    splits:
      - {stage: planting, day: 0, n: 62.5, p2o5: 62.5, k2o: 62.5}
      - {stage: vegetative, day: 30, n: 43.75}
      - {stage: fruit_set, day: 55, n: 43.75}
    advice:
      en: Mix in about 10 tonnes of rotted manure an acre before planting. High-yielding hybrids need more than this, so ask for a soil test.
      hi: लगाने से पहले प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं। ज़्यादा उपज वाली संकर किस्मों को इससे ज़्यादा चाहिए, इसलिए मिट्टी की जांच कराएं।
      ta: நடும் முன் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள். வீரிய ஒட்டு ரகங்களுக்கு இதைவிட அதிகம் தேவை, எனவே மண் பரிசோதனை செய்யுங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Pick as the fruit turns pink for a distant market, or red for a near one.
    hi: दूर की मंडी के लिए फल गुलाबी होते ही और पास की मंडी के लिए लाल होने पर तोड़ें।
    ta: தொலைதூரச் சந்தைக்கு இளஞ்சிவப்பானதும், அருகிலுள்ள சந்தைக்குச் சிவந்ததும் பறியுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, cibrc_herbicides, model_written]
