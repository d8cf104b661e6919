- code: coconut
  seed_rate:
    per_hectare: 175
    unit: plants
  seed_treatment: seed_sapling
  varieties:
    - {names: [West Coast Tall, East Coast Tall, Chandra Sankara, Chowghat Orange Dwarf]}
    - {names: [East Coast Tall, West Coast Tall, VHC 3, ALR 1], regions: [tamil_nadu]}
  nutrients:
    unit: g_per_plant
    total: {n: 560, p2o5: 320, k2o: 1200}
    splits:
      - {stage: monsoon_start, month: 6, n: 280, p2o5: 160, k2o: 600}
      - {stage: monsoon_end, month: 12, n: 280, p2o5: 160, k2o: 600}
    advice:
      en: Palms get the full dose from their fifth year, with 50 kg of manure each. Mix it into a moist basin around the palm.
      hi: पेड़ों को पूरी मात्रा पांचवें साल से, 50 किलो गोबर खाद के साथ दी जाती है। इसे नम थाले की मिट्टी में मिलाएं।
      ta: ஐந்தாம் ஆண்டு முதலே மரத்துக்கு 50 கிலோ எருவுடன் முழு அளவு உரம் தேவை. ஈரமான வட்டப்பாத்தியில் இட்டு மண்ணுடன் கலக்குங்கள்.
  young_plant_nutrient_fractions: [0.1, 0.25, 0.5, 0.75]
  growth_advice: grow_coconut
  weed_control:
    practice: weed_orchard
  harvest_signs:
    en: Cut tender nuts at about seven months, and nuts for copra at 11 to 12 months when the water sloshes inside.
    hi: पानी वाला नारियल करीब सात महीने पर और खोपरे वाला 11 से 12 महीने पर तोड़ें, जब हिलाने पर पानी बजे।
    ta: இளநீரை ஏழு மாதத்திலும், கொப்பரைக்கான காயை நீர் குலுங்கும் 11, 12 மாதத்திலும் வெட்டுங்கள்.
  storage: store_copra
  sources: [tnau_horticulture, model_written]
