- code: watermelon
  seed_rate:
    per_hectare: [3.5, 5]
    unit: kg
    note:
      en: Hybrids need about a quarter of this.
      hi: संकर किस्मों में इसका करीब एक चौथाई बीज लगता है।
      ta: வீரிய ஒட்டு ரகங்களுக்கு இதில் கால் பங்கு போதும்.
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [Sugar Baby, Arka Manik, Arka Muthu, Arka Shyama]}
  duration_days: [75, 100]
  nutrients:
    unit: kg_per_hectare
    total: {n: 62.5, p2o5: 40, k2o: 37.5}
    splits:
      - {stage: sowing, day: 0, n: 22.5, p2o5: 40, k2o: 37.5}
      - {stage: vining, day: 28, n: 40}
    advice:
      en: Mix in about 10 tonnes of rotted manure an acre before planting. High-yielding hybrids need more than this, so ask for a soil test.
      hi: लगाने से पहले प्रति एकड़ करीब 10 टन सड़ी गोबर खाद मिलाएं। ज़्यादा उपज वाली संकर किस्मों को इससे ज़्यादा चाहिए, इसलिए मिट्टी की जांच कराएं।
      ta: நடும் முன் ஏக்கருக்கு 10 டன் மக்கிய தொழு உரம் இடுங்கள். வீரிய ஒட்டு ரகங்களுக்கு இதைவிட அதிகம் தேவை, எனவே மண் பரிசோதனை செய்யுங்கள்.
  growth_advice: grow_vegetable
  weed_control:
    practice: weed_vegetable
  harvest_signs:
    en: Cut when the nearest tendril has dried, the ground spot is yellow and the fruit sounds dull when tapped.
    hi: फल के पास का तंतु सूख जाए, ज़मीन वाला हिस्सा पीला हो और थपकने पर भारी आवाज़ आए, तब तोड़ें।
    ta: காம்பருகே உள்ள சுருள் காய்ந்து, தரைப் பகுதி மஞ்சளாகி, தட்டினால் மந்த ஒலி வந்ததும் பறியுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, model_written]
