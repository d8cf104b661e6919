- code: cabbage
  seed_rate:
    per_hectare: [500, 625]
    unit: g
    note:
      en: The dates and seed are for the nursery; transplant at four to six weeks, and use the lower rate for hybrids.
      hi: तारीख और बीज नर्सरी के लिए हैं; चार से छह हफ्ते की पौध रोपें, और संकर किस्म में कम मात्रा लें।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; நான்கு முதல் ஆறு வார நாற்றை நடுங்கள், வீரிய ஒட்டு ரகத்துக்குக் குறைந்த அளவு போதும்.
  seed_treatment: seed_nursery
  varieties:
    - {names: [Golden Acre, Pride of India, Pusa Mukta, Pusa Drumhead]}
  duration_days: [65, 110]
  nutrients:
    unit: kg_per_hectare
    total: {n: 125, p2o5: 62.5, k2o: 62.5}
    splits:
      - {stage: planting, day: 0, n: 62.5, p2o5: 62.5, k2o: 62.5}
      - {stage: vegetative, day: 28, n: 62.5}
    advice:
      en: Mix in about 10 tonnes of rotted manure an acre at the last ploughing.
      hi: आखिरी जुताई पर प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं।
      ta: கடைசி உழவில் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Cut when the head feels solid, before it splits.
    hi: गोभी दबाने पर ठोस लगे, तो फटने से पहले काट लें।
    ta: கோஸ் அழுத்தினால் கெட்டியாக இருக்கும்போது, வெடிக்கும் முன் வெட்டுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, model_written]
