- code: cauliflower
  seed_rate:
    per_hectare: [400, 600]
    unit: g
    note:
      en: The dates and seed are for the nursery; the variety must suit the season, or the curds stay tiny.
      hi: तारीख और बीज नर्सरी के लिए हैं; किस्म मौसम के हिसाब से लें, नहीं तो फूल छोटे रह जाते हैं।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; பருவத்துக்கு ஏற்ற ரகம் இல்லையென்றால் பூ சிறுத்துவிடும்.
  seed_treatment: seed_nursery
  varieties:
    - {names: [Pusa Meghna, Pusa Sharad, Pusa Snowball K 1, Pant Shubhra]}
  duration_days: [60, 100]
  nutrients:
    unit: kg_per_hectare
    total: {n: 125, p2o5: 62.5, k2o: 62.5}
    splits:
      - {stage: planting, day: 0, n: 62.5, p2o5: 62.5, k2o: 62.5}
      - {stage: vegetative, day: 28, n: 62.5}
    advice:
      en: Mix in about 10 tonnes of rotted manure an acre, and 4 kg of borax where curds have turned brown before.
      hi: प्रति एकड़ करीब 10 टन सड़ी खाद मिलाएं, और जहां पहले फूल भूरे हुए हों वहां 4 किलो बोरेक्स भी।
      ta: ஏக்கருக்கு 10 டன் தொழு உரம் இடுங்கள்; முன்பு பூ பழுப்பான வயலில் 4 கிலோ போராக்ஸும் சேருங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Cut while the curd is white and tight, before it loosens.
    hi: फूल सफेद और ठोस रहते, बिखरने से पहले काटें।
    ta: பூ வெண்மையாக, இறுக்கமாக இருக்கும்போதே, விரியும் முன் வெட்டுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, model_written]
