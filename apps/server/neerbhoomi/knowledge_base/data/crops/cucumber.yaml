- code: cucumber
  seed_rate:
    per_hectare: 2.5
    unit: kg
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [Pusa Uday, Pusa Barkha, Punjab Naveen, Poinsette]}
  duration_days: [45, 90]
  nutrients:
    unit: kg_per_hectare
    total: {n: 100, p2o5: 50, k2o: 50}
    splits:
      - {stage: sowing, day: 0, n: 34, p2o5: 50, k2o: 50}
      - {stage: vining, day: 28, n: 66}
    advice:
      en: Mix in about 10 tonnes of rotted manure an acre at the last ploughing.
      hi: आखिरी जुताई पर प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं।
      ta: கடைசி உழவில் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Pick every two or three days while the fruit is green and tender.
    hi: फल हरे और नरम रहते हर दो-तीन दिन में तोड़ें।
    ta: காய் பச்சையாக, பிஞ்சாக இருக்கும்போதே இரண்டு, மூன்று நாளுக்கு ஒருமுறை பறியுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, model_written]
