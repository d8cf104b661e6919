watering:
  title:
    en: "Water today · {field}"
    hi: "आज पानी दें · {field}"
    ta: "இன்று நீர் பாய்ச்சுங்கள் · {field}"
  run_pump:
    en: "Run the pump for {duration}."
    hi: "पंप {duration} चलाएँ।"
    ta: "மோட்டாரை {duration} ஓட்டுங்கள்."
  give_depth:
    en: "Give {depth} mm of water."
    hi: "{depth} मिमी पानी दें।"
    ta: "{depth} மிமீ நீர் பாய்ச்சுங்கள்."
  log:
    en: "Mark it in the app afterwards."
    hi: "फिर ऐप में दर्ज करें।"
    ta: "பிறகு செயலியில் பதிவு செய்யுங்கள்."
  estimate:
    en: "This is an estimate. If you have already watered, mark it in the app."
    hi: "यह अनुमान है। पानी दे चुके हों तो ऐप में दर्ज करें।"
    ta: "இது தோராயக் கணக்கு. ஏற்கனவே பாய்ச்சியிருந்தால் செயலியில் பதிவு செய்யுங்கள்."
