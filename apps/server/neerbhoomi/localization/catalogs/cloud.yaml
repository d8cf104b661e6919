title:
  never_clear:
    en: No clear image yet
    hi: अभी तक साफ़ तस्वीर नहीं मिली
    ta: இன்னும் தெளிவான படம் இல்லை
  not_sown:
    en: Images start after sowing
    hi: तस्वीरें बुवाई के बाद आएँगी
    ta: விதைத்த பின் படங்கள் வரும்
  pending:
    en: Getting the first satellite image
    hi: सैटेलाइट की पहली तस्वीर आ रही है
    ta: முதல் செயற்கைக்கோள் படம் வருகிறது
  failed:
    en: Could not get the satellite image
    hi: सैटेलाइट की तस्वीर नहीं मिल पाई
    ta: செயற்கைக்கோள் படம் கிடைக்கவில்லை
dated_title:
  clear:
    en: Clear image of {date}
    hi: "{date} की साफ़ तस्वीर"
    ta: "{date} அன்று எடுத்த தெளிவான படம்"
  partly_clouded:
    en: Partly clouded on {date}
    hi: "{date} को कुछ हिस्से पर बादल थे"
    ta: "{date} அன்று ஒரு பகுதியில் மேகம்"
  unconfirmed_drop:
    en: The crop looked less green on {date}
    hi: "{date} को फसल कम हरी दिखी"
    ta: "{date} அன்று பசுமை குறைந்து தெரிந்தது"
  clouded:
    en: Clouded. Showing {date}
    hi: बादल थे। यह तस्वीर {date} की है
    ta: மேகமூட்டம். இது {date} படம்
  outdated:
    en: No new image since {date}
    hi: "{date} के बाद नई तस्वीर नहीं आई"
    ta: "{date} முதல் புதிய படம் இல்லை"
  failed:
    en: New image failed. Showing {date}
    hi: नई तस्वीर नहीं मिली। यह {date} की है
    ta: புதிய படம் கிடைக்கவில்லை. இது {date} படம்
explanation:
  partly_clouded:
    en: Zones under cloud get the field's average water.
    hi: बादल वाले हिस्सों में खेत का औसत पानी माना है।
    ta: மேகம் மறைத்த பகுதிகளுக்கு வயலின் சராசரி நீர் அளவு.
  unconfirmed_drop:
    en: It may only be haze, so water advice ignores it for now.
    hi: यह धुंध भी हो सकती है, इसलिए पानी की सलाह नहीं बदली।
    ta: இது பனிமூட்டமாக இருக்கலாம், அதனால் பாசன ஆலோசனை மாறவில்லை.
  never_clear:
    en:
      one: Cloud hid the field on the only pass so far.
      other: Cloud hid the field on all {count} passes so far.
    hi:
      one: सैटेलाइट अब तक एक बार गुज़रा, तब खेत पर बादल थे।
      other: सैटेलाइट अब तक {count} बार गुज़रा, हर बार खेत पर बादल थे।
    ta:
      one: செயற்கைக்கோள் ஒரு முறை கடந்தது, அப்போது மேகம் வயலை மறைத்தது.
      other: செயற்கைக்கோள் கடந்த {count} முறையும் மேகம் வயலை மறைத்தது.
  not_sown:
    en: From the sowing date, the satellite looks at this field about every 5 days.
    hi: बुवाई के दिन से सैटेलाइट लगभग हर 5 दिन में इस खेत को देखेगा।
    ta: விதைத்த நாள் முதல் சுமார் 5 நாட்களுக்கு ஒரு முறை செயற்கைக்கோள் இந்த வயலைப் பார்க்கும்.
  pending:
    en: It takes a few minutes, or up to 5 days after sowing.
    hi: कुछ मिनट लगेंगे, नई बुवाई में 5 दिन तक।
    ta: சில நிமிடங்கள் ஆகும்; புதிய விதைப்புக்கு 5 நாட்கள் வரை.
next_pass:
  likely_clear:
    en: The next pass, on {date}, is likely to be clear.
    hi: अगली तस्वीर {date} को ली जाएगी, तब आसमान साफ़ रहने की उम्मीद है।
    ta: அடுத்த படம் {date} அன்று; தெளிவாக வர வாய்ப்பு அதிகம்.
  uncertain:
    en: The next pass, on {date}, has about an even chance of being clear.
    hi: अगली तस्वीर {date} को ली जाएगी, उसके साफ़ आने की उम्मीद आधी है।
    ta: அடுத்த படம் {date} அன்று; தெளிவாக வரப் பாதி வாய்ப்பு.
  likely_cloudy:
    en: The next pass, on {date}, is likely to be clouded.
    hi: अगली तस्वीर {date} को ली जाएगी, तब बादल रहने के आसार हैं।
    ta: அடுத்த படம் {date} அன்று; மேகம் இருக்க வாய்ப்பு அதிகம்.
  unknown:
    en: The next pass is expected on {date}.
    hi: अगली तस्वीर {date} को ली जानी है।
    ta: அடுத்த படம் {date} அன்று எதிர்பார்க்கப்படுகிறது.
basis:
  sensor:
    en: Water advice still follows your sensor and the weather.
    hi: पानी की सलाह आपके सेंसर और मौसम के हिसाब से मिलती रहेगी।
    ta: சென்சார், வானிலைப்படி பாசன ஆலோசனை தொடரும்.
  image:
    en: Water advice follows the weather and the last clear image.
    hi: पानी की सलाह मौसम और पिछली साफ़ तस्वीर के हिसाब से है।
    ta: வானிலை, கடைசிப் படத்தின்படி பாசன ஆலோசனை தொடரும்.
  weather:
    en: Water advice follows the weather and the crop's age.
    hi: पानी की सलाह मौसम और फसल की उम्र के हिसाब से है।
    ta: வானிலை, பயிர் வயதின்படி பாசன ஆலோசனை தொடரும்.
walk:
  covered:
    en: Look at the crop {where}, which the satellite could not see.
    hi: "{where} जाकर फसल देखें, सैटेलाइट वहाँ नहीं देख पाया।"
    ta: "{where} பயிரைப் போய்ப் பாருங்கள், அங்கு செயற்கைக்கோளால் பார்க்க முடியவில்லை."
  drop:
    en: Look for wilting, yellowing or pests {where}.
    hi: "{where} देखें कि फसल मुरझाई या पीली तो नहीं, या कीट तो नहीं लगे।"
    ta: "{where} வாடல், மஞ்சள் நிறம் அல்லது பூச்சி உள்ளதா என்று பாருங்கள்."
  weakest:
    en: Look at the weakest crop, {where}.
    hi: "{where} सबसे कमज़ोर फसल देखें।"
    ta: "{where} பலவீனமான பயிரைப் பாருங்கள்."
step:
  walk:
    en: Walk the field and look for wilting, yellowing or gaps.
    hi: खेत में घूमकर मुरझाए, पीले या खाली हिस्से देखें।
    ta: வயலைச் சுற்றி வாடல், மஞ்சள் நிறம், இடைவெளியைப் பாருங்கள்.
  hand_test:
    en: Squeeze soil from a hand deep. {dry_sign}
    hi: एक बित्ता गहरी मिट्टी मुट्ठी में दबाएँ। {dry_sign}
    ta: ஒரு சாண் ஆழ மண்ணைக் கையில் அழுத்துங்கள். {dry_sign}
  check_water_level:
    en: Check the standing water at the highest spot. Do not let the soil crack.
    hi: खेत की सबसे ऊँची जगह पर खड़ा पानी देखें। मिट्टी में दरार न पड़ने दें।
    ta: மேடான இடத்தில் தண்ணீர் நிற்கிறதா என்று பாருங்கள். மண் வெடிக்க விடாதீர்கள்.
  sync_sensor:
    en: Take your phone to the sensor to get its new readings.
    hi: नई रीडिंग लेने के लिए फ़ोन को सेंसर के पास ले जाएँ।
    ta: புதிய அளவுகளைப் பெற போனை சென்சார் அருகே கொண்டு செல்லுங்கள்.
  pair_sensor:
    en: Pair a soil sensor, if you have one.
    hi: मिट्टी का सेंसर हो तो उसे जोड़ें।
    ta: மண் சென்சார் இருந்தால் இணையுங்கள்.
# How each texture feels once about half of its available water is used.
dry_sign:
  coarse:
    en: If it falls apart and leaves your palm dry, it is too dry.
    hi: मिट्टी बिखर जाए और हथेली सूखी रहे, तो नमी कम है।
    ta: மண் உதிர்ந்து உள்ளங்கையில் ஈரம் ஒட்டாவிட்டால் ஈரம் போதாது.
  light:
    en: If the ball crumbles as you open your hand, it is too dry.
    hi: मुट्ठी खोलते ही लड्डू बिखर जाए, तो नमी कम है।
    ta: கையைத் திறந்ததும் உருண்டை உதிர்ந்தால் ஈரம் போதாது.
  medium:
    en: If the ball breaks when you toss it lightly, it is too dry.
    hi: हल्का उछालने पर लड्डू टूट जाए, तो नमी कम है।
    ta: லேசாகத் தூக்கிப் போட்டதும் உருண்டை உடைந்தால் ஈரம் போதாது.
  heavy:
    en: If it cracks when you press it into a ribbon with your thumb, it is too dry.
    hi: अंगूठे से दबाने पर पट्टी न बने और मिट्टी चटक जाए, तो नमी कम है।
    ta: கட்டைவிரலால் அழுத்தும்போது நாடா போல நீளாமல் வெடித்தால் ஈரம் போதாது.
