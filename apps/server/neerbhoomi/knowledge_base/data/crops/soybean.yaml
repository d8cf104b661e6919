- code: soybean
  seed_rate:
    per_hectare: [62.5, 75]
    unit: kg
    note:
      en: Sow only after about 100 mm of rain has fallen.
      hi: करीब 100 मिमी बारिश हो जाने के बाद ही बोएं।
      ta: சுமார் 100 மிமீ மழை பெய்த பிறகே விதையுங்கள்.
  seed_treatment: seed_legume
  varieties:
    - {names: [JS 20-34, JS 20-98, JS 20-116, NRC 150, RVS 2001-4]}
    - {names: [KDS 726, MAUS 612, MACS 1188, DSb 21], regions: [west, south]}
    - {names: [CO (Soy) 3], regions: [tamil_nadu]}
  duration_days: [90, 110]
  nutrients:
    unit: kg_per_hectare
    total: {n: 25, p2o5: 60, k2o: 40}
    splits:
      - {stage: sowing, day: 0, n: 25, p2o5: 60, k2o: 40}
    advice:
      en: Give it all at sowing, with 8 kg of sulphur an acre. The crop makes its own nitrogen, so it needs no urea later.
      hi: पूरी खाद बुवाई पर, प्रति एकड़ 8 किलो गंधक के साथ दें। फसल अपनी नाइट्रोजन खुद बनाती है, इसलिए बाद में यूरिया नहीं चाहिए।
      ta: முழு உரத்தையும் ஏக்கருக்கு 8 கிலோ கந்தகத்துடன் அடியுரமாக இடுங்கள். பயிரே தழைச்சத்தை உருவாக்குவதால் பிறகு யூரியா தேவையில்லை.
  growth_advice: grow_pulse
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Harvest when the leaves have dropped and the pods are brown, before they split.
    hi: पत्तियां झड़ जाएं और फलियां भूरी हो जाएं, तो चटकने से पहले काट लें।
    ta: இலைகள் உதிர்ந்து காய்கள் பழுப்பானதும், வெடிக்கும் முன் அறுவடை செய்யுங்கள்.
  storage: store_pulse
  sources: [pau_kharif, icar_kharif, cibrc_herbicides, model_written]
