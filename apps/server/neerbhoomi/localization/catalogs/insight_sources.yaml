# Each message fits a tile of a third of the screen's width.
satellite:
  thin_patch:
    en: "Thin crop"
    hi: "फसल विरली"
    ta: "அடர்த்தி குறைவு"
  thin_field:
    en: "Less green"
    hi: "कम हरियाली"
    ta: "பசுமை குறைவு"
  dry_patch:
    en: "Dry leaves"
    hi: "सूखी पत्तियाँ"
    ta: "காய்ந்த இலை"
  dry_field:
    en: "Dry leaves"
    hi: "सूखी पत्तियाँ"
    ta: "காய்ந்த இலை"
  pale_leaves:
    en: "Pale leaves"
    hi: "फीकी पत्तियाँ"
    ta: "வெளிறிய இலை"
  even_canopy:
    en: "Evenly green"
    hi: "एक-सी हरी"
    ta: "சீரான பசுமை"
  adequate_canopy:
    en: "No concern"
    hi: "चिंता नहीं"
    ta: "கவலை இல்லை"
  green_canopy:
    en: "Still green"
    hi: "अभी हरी"
    ta: "இன்னும் பசுமை"
  recovered_patch:
    en: "Green again"
    hi: "फिर से हरी"
    ta: "மீண்டும் பசுமை"
  no_damage:
    en: "No harm yet"
    hi: "अभी नुकसान नहीं"
    ta: "பாதிப்பு இல்லை"
  young_canopy:
    en: "Young crop"
    hi: "छोटी फसल"
    ta: "இளம் பயிர்"
  fading_canopy:
    en: "Ripening"
    hi: "पक रही है"
    ta: "முற்றுகிறது"
  mostly_clouded:
    en: "Clouded"
    hi: "बादल"
    ta: "மேகம்"
  clouded:
    en: "Clouded"
    hi: "बादल"
    ta: "மேகம்"
  old_image:
    en: "Old image"
    hi: "पुरानी तस्वीर"
    ta: "பழைய படம்"
  no_image:
    en: "No image yet"
    hi: "तस्वीर नहीं"
    ta: "படம் இல்லை"
  unconfirmed_drop:
    en: "Maybe haze"
    hi: "शायद धुंध"
    ta: "தெளிவு இல்லை"
sensor:
  saturated:
    en: "Not draining"
    hi: "पानी रुका है"
    ta: "நீர் தேக்கம்"
  wet:
    en: "Wet soil"
    hi: "गीली मिट्टी"
    ta: "நனைந்த மண்"
  moist:
    en: "Moist soil"
    hi: "नम मिट्टी"
    ta: "ஈர மண்"
  drying:
    en: "Drying soil"
    hi: "सूखती मिट्टी"
    ta: "காயும் மண்"
  dry:
    en: "Dry soil"
    hi: "सूखी मिट्टी"
    ta: "காய்ந்த மண்"
  uncalibrated:
    en: "Still learning"
    hi: "अभी सीख रहा है"
    ta: "கற்று வருகிறது"
  excluded:
    en: "Not used"
    hi: "रीडिंग गलत"
    ta: "தவறான அளவு"
  missing:
    en: "No new reading"
    hi: "नई रीडिंग नहीं"
    ta: "புதிய அளவு இல்லை"
balance:
  excess:
    en: "Too much water"
    hi: "बहुत ज़्यादा पानी"
    ta: "அதிக நீர்"
  unknown:
    en: "Not known"
    hi: "पता नहीं"
    ta: "தகவல் இல்லை"
  enough:
    en: "Enough water"
    hi: "पानी काफ़ी"
    ta: "போதிய நீர்"
  drying:
    en: "Needs more"
    hi: "और पानी चाहिए"
    ta: "நீர் போதாது"
  dry_days:
    en: "{count} dry days"
    hi: "{count} सूखे दिन"
    ta: "{count} வறண்ட நாள்"
farmer:
  felt_dry:
    en: "Felt dry"
    hi: "सूखी लगी"
    ta: "காய்ந்த மண்"
  felt_drying:
    en: "Felt drying"
    hi: "सूखती लगी"
    ta: "காயும் மண்"
  felt_moist:
    en: "Felt moist"
    hi: "नम लगी"
    ta: "ஈர மண்"
  felt_wet:
    en: "Felt wet"
    hi: "गीली लगी"
    ta: "நனைந்த மண்"
  saw_dry:
    en: "Dry"
    hi: "सूखा"
    ta: "வறட்சி"
  saw_waterlogged:
    en: "Standing water"
    hi: "पानी भरा"
    ta: "நீர் தேக்கம்"
  saw_pests:
    en: "Pests"
    hi: "कीट या रोग"
    ta: "பூச்சி, நோய்"
  saw_yellow:
    en: "Yellow leaves"
    hi: "पीली पत्तियाँ"
    ta: "மஞ்சள் இலை"
  saw_nothing_wrong:
    en: "All well"
    hi: "सब ठीक"
    ta: "குறை இல்லை"
