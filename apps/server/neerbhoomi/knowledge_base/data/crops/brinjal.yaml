- code: brinjal
  seed_rate:
    per_hectare: [200, 500]
    unit: g
    note:
      en: The dates and seed are for the nursery; transplant at four to six weeks, and use the lower rate for hybrids.
      hi: तारीख और बीज नर्सरी के लिए हैं; चार से छह हफ्ते की पौध रोपें, और संकर किस्म में कम मात्रा लें।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; நான்கு முதல் ஆறு வார நாற்றை நடுங்கள், வீரிய ஒட்டு ரகத்துக்குக் குறைந்த அளவு போதும்.
  seed_treatment: seed_nursery
  varieties:
    - {names: [Pusa Uttam, Pusa Purple Long, Arka Anand, Kashi Sandesh]}
    - {names: [CO 2, PLR 2, VRM 1], regions: [tamil_nadu]}
  duration_days: [60, 160]
  nutrients:
    unit: kg_per_hectare
    total: {n: 125, p2o5: 62.5, k2o: 30}
    splits:
      - {stage: planting, day: 0, n: 62.5, p2o5: 62.5, k2o: 30}
      - {stage: fruit_development, day: 70, n: 62.5}
    advice:
      en: Mix in about 10 tonnes of rotted manure an acre before planting. High-yielding hybrids need more than this, so ask for a soil test.
      hi: लगाने से पहले प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं। ज़्यादा उपज वाली संकर किस्मों को इससे ज़्यादा चाहिए, इसलिए मिट्टी की जांच कराएं।
      ta: நடும் முன் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள். வீரிய ஒட்டு ரகங்களுக்கு இதைவிட அதிகம் தேவை, எனவே மண் பரிசோதனை செய்யுங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Pick every four or five days while the fruit is glossy and tender.
    hi: फल चमकदार और नरम रहते हर चार-पांच दिन में तोड़ें।
    ta: காய் பளபளப்பாக, பிஞ்சாக இருக்கும்போதே நான்கைந்து நாளுக்கு ஒருமுறை பறியுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, model_written]
