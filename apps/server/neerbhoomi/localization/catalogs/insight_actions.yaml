plan:
  start_at_patch:
    en: "Start watering {where}."
    hi: "सबसे पहले {where} पानी दें।"
    ta: "முதலில் {where} நீர் பாய்ச்சுங்கள்."
check:
  feel_soil:
    en: "Feel the soil a hand deep {where}."
    hi: "{where} एक बित्ता गहरी मिट्टी हाथ से जाँचें।"
    ta: "{where} ஒரு சாண் ஆழ மண்ணைக் கையால் சோதியுங்கள்."
  recovery:
    en: "See whether the plants {where} have recovered."
    hi: "देखें कि {where} पौधे संभल गए हैं या नहीं।"
    ta: "{where} செடிகள் தேறிவிட்டனவா என்று பாருங்கள்."
  channel:
    en: "Check its channel for a blockage, a leak or high ground."
    hi: "वहाँ की नाली में रुकावट, रिसाव या ऊँची ज़मीन देखें।"
    ta: "அதன் வாய்க்காலில் அடைப்பு, கசிவு, மேடு உள்ளதா பாருங்கள்."
  drippers:
    en: "Flush blocked drippers {where}, and clean the filter."
    hi: "{where} ड्रिप की लाइनें और फ़िल्टर साफ़ करें।"
    ta: "{where} சொட்டுக் குழாய்களையும் வடிகட்டியையும் கழுவுங்கள்."
  sprinklers:
    en: "Check the sprinklers {where} for blocked nozzles or low pressure."
    hi: "{where} फव्वारों के नोज़ल और दबाव जाँचें।"
    ta: "{where} தெளிப்பான்களில் அடைப்போ அழுத்தக் குறைவோ உள்ளதா என்று பாருங்கள்."
  roots:
    en: "Dig {where} for rotten roots, grubs or termites."
    hi: "{where} खोदकर सड़ी जड़, सफ़ेद लट या दीमक देखें।"
    ta: "{where} தோண்டி வேர் அழுகல், வேர்ப்புழு, கரையானைப் பாருங்கள்."
  old_leaves:
    en: "Look at the oldest leaves {where}. Yellow all over points to nitrogen; spots or stripes point to disease."
    hi: "{where} सबसे पुरानी पत्तियाँ देखें। पूरी पत्ती पीली हो तो नाइट्रोजन की कमी समझें; धब्बे या धारियाँ हों तो रोग।"
    ta: "{where} அடி இலைகளைப் பாருங்கள். இலை முழுதும் மஞ்சள் என்றால் தழைச்சத்துக் குறைவு; புள்ளியோ கோடோ இருந்தால் நோய்."
  nodules:
    en: "Do not add urea: this crop makes its own nitrogen. Dig up a plant {where} and see whether its root nodules are pink inside."
    hi: "यूरिया न डालें: यह फसल अपनी नाइट्रोजन खुद बनाती है। {where} एक पौधा उखाड़कर देखें कि जड़ की गाँठें अंदर से गुलाबी हैं या नहीं।"
    ta: "யூரியா இட வேண்டாம்: இந்தப் பயிர் தானே தழைச்சத்தை உருவாக்கும். {where} ஒரு செடியைப் பிடுங்கி, வேர் முடிச்சின் உள்ளே இளஞ்சிவப்பாக உள்ளதா என்று பாருங்கள்."
  ground:
    en: "Look {where} for a white salt crust, hard or stony soil, or shade from trees."
    hi: "{where} सफ़ेद नमक की परत, कड़ी या पथरीली मिट्टी, या पेड़ों की छाया देखें।"
    ta: "{where} உப்புப் படிவு, இறுகிய அல்லது கல் மண், மர நிழல் உள்ளதா என்று பாருங்கள்."
  season:
    en: "Check the crop and sowing date in the app. If you have harvested, start a new season."
    hi: "ऐप में फसल और बुवाई की तारीख जाँचें। कटाई हो चुकी हो तो नया सीज़न शुरू करें।"
    ta: "செயலியில் பயிரையும் விதைத்த தேதியையும் சரிபாருங்கள். அறுவடை முடிந்திருந்தால் புதிய பருவம் தொடங்குங்கள்."
  ripeness:
    en: "Check for ripeness, and plan to harvest on dry days."
    hi: "देखें कि फसल कितनी पकी है, और कटाई सूखे दिनों में रखें।"
    ta: "முதிர்ச்சியைப் பார்த்து, மழையில்லாத நாளில் அறுவடையைத் திட்டமிடுங்கள்."
  sensor:
    en: "Check that your sensor is clean and firmly in the soil."
    hi: "देखें कि सेंसर साफ़ है और मिट्टी में ठीक से गड़ा है।"
    ta: "சென்சார் சுத்தமாகவும் மண்ணில் உறுதியாகவும் உள்ளதா என்று பாருங்கள்."
  gaps:
    en: "Look in the gaps {where} for a crust, rotten seed or cut seedlings."
    hi: "{where} खाली जगहों में पपड़ी, सड़ा बीज या कटे पौधे देखें।"
    ta: "{where} காலி இடங்களில் மண் இறுக்கம், அழுகிய விதை, வெட்டுண்ட நாற்றைப் பாருங்கள்."
  problems:
    en: "Check 10 plants {where}, also under the leaves, for {problems}."
    hi: "{where} 10 पौधों पर, पत्तियों के नीचे भी, ये देखें: {problems}।"
    ta: "{where} 10 செடிகளில், இலையின் அடியிலும் பாருங்கள்: {problems}."
  walk:
    en: "Walk the field this week and look for wilting, yellowing or pests."
    hi: "इस हफ़्ते खेत में घूमकर मुरझाना, पीलापन या कीट देखें।"
    ta: "இந்த வாரம் வயலைச் சுற்றி வாடல், மஞ்சள் நிறம், பூச்சி உள்ளதா என்று பாருங்கள்."
remedy:
  drain:
    en: "If water stands {where}, cut a drain and let it out today."
    hi: "{where} पानी खड़ा हो तो आज ही नाली काटकर निकाल दें।"
    ta: "{where} நீர் தேங்கியிருந்தால், இன்றே வடிகால் வெட்டி வெளியேற்றுங்கள்."
  clear_drains:
    en: "Clear the drains {where} before the next heavy rain."
    hi: "अगली तेज़ बारिश से पहले {where} निकास नालियाँ साफ़ करें।"
    ta: "அடுத்த கனமழைக்கு முன் {where} வடிகால்களைச் சுத்தம் செய்யுங்கள்."
  reach_patch:
    en: "At the next watering, soak the soil {where}."
    hi: "अगली सिंचाई में {where} पूरा पानी पहुँचाएँ।"
    ta: "அடுத்த பாசனத்தில் {where} நன்கு நனையுங்கள்."
  hold_fertilizer:
    en: "Add no fertilizer until the soil has drained."
    hi: "पानी निकलने तक खाद न डालें।"
    ta: "நீர் வடியும் வரை உரம் இட வேண்டாம்."
  hold_spray:
    en: "Do not spray until you know the cause."
    hi: "वजह जाने बिना छिड़काव न करें।"
    ta: "காரணம் தெரியாமல் மருந்து தெளிக்க வேண்டாம்."
  apply_urea:
    en: "Only if they are yellow all over, spread {weight} of urea over that area ({area}), on moist soil."
    hi: "पूरी पत्ती पीली हो तभी उस {area} में {weight} यूरिया नम मिट्टी पर डालें।"
    ta: "இலை முழுதும் மஞ்சளாக இருந்தால் மட்டும், அந்த {area} பரப்பில் {weight} யூரியாவை ஈர மண்ணில் இடுங்கள்."
  delay_urea:
    en: "Add no urea before the heavy rain of {date}, which would wash it away."
    hi: "{date} की तेज़ बारिश से पहले यूरिया न डालें, वह बह जाएगा।"
    ta: "{date} கனமழைக்கு முன் யூரியா இட வேண்டாம், அது அடித்துச் செல்லப்படும்."
  give_due_urea:
    en: "The next dose is due soon: {weight} of urea for the whole field. Add nothing beyond it."
    hi: "अगली खाद का समय पास है: पूरे खेत के लिए {weight} यूरिया। इससे ज़्यादा न डालें।"
    ta: "அடுத்த உர நேரம் நெருங்கிவிட்டது: முழு வயலுக்கும் {weight} யூரியா. அதற்கு மேல் இட வேண்டாம்."
  await_urea_effect:
    en: "You gave fertilizer on {date}. Leaves take about two weeks to green, so add no more yet."
    hi: "आपने {date} को खाद डाली थी। पत्तियाँ हरी होने में करीब दो हफ़्ते लगते हैं, अभी और न डालें।"
    ta: "{date} அன்று உரம் இட்டீர்கள். இலை பச்சையாக இரண்டு வாரம் ஆகும்; இப்போது மேலும் இட வேண்டாம்."
  skip_urea:
    en: "It is too late in the season for more urea to pay."
    hi: "अब इस सीज़न में और यूरिया डालने से फ़ायदा नहीं होगा।"
    ta: "இந்தப் பருவத்தில் இனி யூரியா இடுவதால் பலன் இல்லை."
  test_soil:
    en: "Have the soil {where} tested before you buy fertilizer."
    hi: "खाद खरीदने से पहले {where} मिट्टी की जाँच कराएँ।"
    ta: "உரம் வாங்கும் முன் {where} மண்ணைப் பரிசோதியுங்கள்."
  fill_gaps:
    en: "Fill the gaps with seed or seedlings this week."
    hi: "इसी हफ़्ते खाली जगहों में बीज या पौध लगाएँ।"
    ta: "இந்த வாரமே காலி இடங்களில் விதையோ நாற்றோ நடுங்கள்."
  weed:
    en: "Keep weeds down until the crop covers the soil."
    hi: "जब तक फसल ज़मीन न ढक ले, खरपतवार निकालते रहें।"
    ta: "பயிர் மண்ணை மூடும் வரை களை எடுத்து வாருங்கள்."
  extend_season:
    en: "If it is far from ripe, edit the field and give the crop more days."
    hi: "पकने में देर हो तो खेत की जानकारी में फसल के दिन बढ़ाएँ।"
    ta: "முற்ற நாளாகும் என்றால், வயல் விவரத்தில் பயிர்க் காலத்தை நீட்டுங்கள்."
  start_season:
    en: "When the crop is cut, tap Harvested."
    hi: "फसल कट जाए तो ‘कटाई हो गई’ दबाएँ।"
    ta: "பயிரை அறுத்ததும் ‘அறுவடை முடிந்தது’ தொடுங்கள்."
  prepare_field:
    en: "Level the field and repair its bunds before sowing."
    hi: "बुवाई से पहले खेत समतल करें और मेड़ें ठीक करें।"
    ta: "விதைக்கும் முன் வயலைச் சமப்படுத்தி வரப்புகளைச் சீராக்குங்கள்."
