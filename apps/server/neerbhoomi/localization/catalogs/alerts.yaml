days:
  today: { en: "today", hi: "आज", ta: "இன்று" }
  tomorrow: { en: "tomorrow", hi: "कल", ta: "நாளை" }
  weekday: { en: "on {weekday}", hi: "{weekday} को", ta: "{weekday} அன்று" }
heavyRain:
  title:
    en: "Heavy rain {day} · {value} mm"
    hi: "{day} भारी बारिश · {value} मिमी"
    ta: "{day} கனமழை · {value} மிமீ"
  advice:
    en: "Open the drains and cover harvested crop. Do not apply fertilizer until the rain has passed."
    hi: "पानी निकलने की नालियाँ खोलें और कटी फसल ढकें। बारिश निकल जाने तक खाद न डालें।"
    ta: "வடிகால்களைத் திறந்து, அறுவடை செய்த பயிரை மூடுங்கள். மழை ஓயும் வரை உரம் இட வேண்டாம்."
storm:
  title:
    en: "Storm {day} · wind {value} km/h"
    hi: "{day} आँधी · हवा {value} किमी/घंटा"
    ta: "{day} சூறைக்காற்று · {value} கிமீ/மணி"
  advice:
    en: "Prop up tall crops and shelter animals. Stay away from trees and power lines."
    hi: "ऊँची फसल को सहारा दें और पशुओं को अंदर रखें। पेड़ों और बिजली के तारों से दूर रहें।"
    ta: "உயரமான பயிர்களுக்கு முட்டுக் கொடுத்து, கால்நடைகளைக் கொட்டகையில் விடுங்கள். மரம், மின்கம்பி அருகே நிற்க வேண்டாம்."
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
