- code: pea
  seed_rate:
    per_hectare: [75, 110]
    unit: kg
    note:
      en: The higher rate is for early varieties.
      hi: ज़्यादा मात्रा अगेती किस्मों के लिए है।
      ta: அதிக அளவு குறுகிய கால ரகங்களுக்கானது.
  seed_treatment: seed_legume
  varieties:
    - {names: [Arkel, Azad P 3, Kashi Nandini, Punjab 89, Pusa Pragati]}
  duration_days: [65, 110]
  nutrients:
    unit: kg_per_hectare
    total: {n: 50, p2o5: 62.5, k2o: 0}
    splits:
      - {stage: sowing, day: 0, n: 50, p2o5: 62.5}
    advice:
      en: This is for green pods; a crop for dry grain needs about half. No urea is needed later.
      hi: यह मात्रा हरी फली की फसल की है; दाने वाली फसल में करीब आधी दें। बाद में यूरिया की ज़रूरत नहीं।
      ta: இது பச்சைக் காய்க்கான அளவு; உலர் பட்டாணிக்குப் பாதி போதும். பிறகு யூரியா தேவையில்லை.
  growth_advice: grow_pulse
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Pick the pods every week while they are full, green and tender.
    hi: फलियां भरी, हरी और नरम रहते हर हफ्ते तोड़ें।
    ta: காய்கள் நிரம்பி, பச்சையாக, இளசாக இருக்கும்போதே வாரந்தோறும் பறியுங்கள்.
  storage: store_fresh
  sources: [pau_vegetables, model_written]
