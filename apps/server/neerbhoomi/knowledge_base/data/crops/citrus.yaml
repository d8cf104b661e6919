- code: citrus
  seed_rate:
    per_hectare: 277
    unit: plants
  seed_treatment: seed_sapling
  varieties:
    - {names: [Kagzi lime, Sai Sharbati, Nagpur mandarin, Mosambi]}
    - {names: [Kinnow, Daisy, Baramasi lemon], regions: [north_west]}
    - {names: [PKM 1, Balaji, Sathgudi], regions: [tamil_nadu, south]}
  nutrients:
    unit: g_per_plant
    total: {n: 600, p2o5: 200, k2o: 300}
    splits:
      - {stage: new_flush, month: 3, n: 300}
      - {stage: monsoon_end, month: 10, n: 300, p2o5: 200, k2o: 300}
    advice:
      en: Trees get the full dose from their sixth year, with 30 kg of manure each. Spread it in a ring under the edge of the canopy.
      hi: पेड़ों को पूरी मात्रा छठे साल से, 30 किलो गोबर खाद के साथ दी जाती है। इसे छतरी के घेरे में डालें।
      ta: ஆறாம் ஆண்டு முதலே மரத்துக்கு 30 கிலோ எருவுடன் முழு அளவு உரம் தேவை. கிளைப் பரப்பின் கீழ் வட்டமாக இடுங்கள்.
  young_plant_nutrient_fractions: [0.33, 0.5, 0.6, 0.75, 0.9]
  growth_advice: grow_orchard
  weed_control:
    practice: weed_orchard
  harvest_signs:
    en: Clip the fruit when it is full-sized and the rind starts to change colour.
    hi: फल पूरा बढ़ जाए और छिलके का रंग बदलने लगे, तब डंठल से काटकर तोड़ें।
    ta: காய் முழு வளர்ச்சி அடைந்து தோல் நிறம் மாறத் தொடங்கியதும் காம்புடன் நறுக்கிப் பறியுங்கள்.
  storage: store_fresh
  sources: [tnau_horticulture, model_written]
