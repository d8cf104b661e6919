subject:
  en: Watering the {crop}
  hi: '{crop} की सिंचाई'
  ta: '{crop} பாசனம்'
amount:
  field:
    en: 'Water {field} {day}: give the {crop} {depth}, which is {litres}.'
    hi: '{field}: {crop} की फसल को {day} पानी दें: {depth}, यानी {litres}।'
    ta: '{field}: {crop} பயிருக்கு {day} {depth}, அதாவது {litres} தண்ணீர் பாய்ச்சுங்கள்.'
  per_plant:
    en: 'Water {field} {day}: give {depth}, which is {each} for each plant.'
    hi: '{field}: {day} पानी दें: {depth}, यानी हर पौधे को {each}।'
    ta: '{field}: {day} {depth}, அதாவது ஒரு செடிக்கு {each} தண்ணீர் பாய்ச்சுங்கள்.'
  paddy:
    en: Water {field} {day}, until the water stands 5 centimetres deep.
    hi: '{field}: {day} पानी दें, जब तक 5 सेंटीमीटर पानी खड़ा न हो जाए।'
    ta: '{field}: {day} 5 சென்டிமீட்டர் தண்ணீர் நிற்கும் வரை பாய்ச்சுங்கள்.'
run:
  pump:
    en: Run the pump for {duration}.
    hi: पंप {duration} चलाएँ।
    ta: மோட்டாரை {duration} ஓட்டுங்கள்.
  drip:
    en: Run the drip for {duration}.
    hi: ड्रिप {duration} चलाएँ।
    ta: சொட்டு நீரை {duration} விடுங்கள்.
  spread:
    en: Run the pump for {duration} on the first day, and {total} in all over {count} days.
    hi: पहले दिन पंप {duration} चलाएँ, और {count} दिन में कुल {total}।
    ta: முதல் நாள் மோட்டாரை {duration} ஓட்டுங்கள்; {count} நாட்களில் மொத்தம் {total}.
decision:
  not_yet:
    en: The {crop} at {field} needs no water {day}.
    hi: '{field}: {crop} की फसल को {day} पानी की ज़रूरत नहीं है।'
    ta: '{field}: {crop} பயிருக்கு {day} தண்ணீர் தேவையில்லை.'
  watered:
    en: '{field} has had its water {day}, and needs no more.'
    hi: '{field}: {day} की सिंचाई हो चुकी है, और पानी नहीं चाहिए।'
    ta: '{field}: {day} பாசனம் முடிந்தது, மேலும் தண்ணீர் வேண்டாம்.'
  wait_for_rain:
    en: Do not water {field} {day}, but wait for the rain.
    hi: '{field}: {day} पानी न दें, बारिश का इंतज़ार करें।'
    ta: '{field}: {day} தண்ணீர் பாய்ச்ச வேண்டாம், மழைக்குக் காத்திருங்கள்.'
  wait_for_canal:
    en: '{field} needs {need}, so water at your next canal turn. If you have other water, do not wait.'
    hi: '{field}: {need} पानी चाहिए, नहर की अगली बारी पर दें। दूसरा साधन हो तो इंतज़ार न करें।'
    ta: '{field}: {need} தண்ணீர் தேவை, அடுத்த வாய்க்கால் முறையில் பாய்ச்சுங்கள். வேறு தண்ணீர் இருந்தால் காத்திருக்க வேண்டாம்.'
  last_watering_unknown:
    en: '{field} is short of at least {need}, but I do not know when you last watered. Tell me, for example, "I watered 10 days ago".'
    hi: '{field}: कम से कम {need} पानी की कमी है, पर पिछली सिंचाई की तारीख मुझे नहीं पता। मुझे बताइए, जैसे "मैंने 10 दिन पहले पानी दिया"।'
    ta: '{field}: குறைந்தது {need} தண்ணீர் குறைவு, ஆனால் கடைசிப் பாசனம் எப்போது என்று தெரியவில்லை. "10 நாள் முன்பு தண்ணீர் பாய்ச்சினேன்" என்பது போலச் சொல்லுங்கள்.'
  sensor_wet:
    en: Your sensor at {field} reads wet, so give no water today.
    hi: '{field}: सेंसर मिट्टी गीली बता रहा है, इसलिए आज पानी न दें।'
    ta: '{field}: மண் ஈரமாக இருப்பதாக சென்சார் காட்டுகிறது, இன்று தண்ணீர் வேண்டாம்.'
  hand_check:
    en: Your sensor at {field} reads wet, but heavy soil can do so while the crop is thirsty. Dig a hand deep and squeeze the soil, and water today if the ball crumbles.
    hi: '{field}: सेंसर मिट्टी गीली बता रहा है, पर भारी मिट्टी में फसल तब भी प्यासी हो सकती है। एक बालिश्त खोदकर मिट्टी मुट्ठी में दबाएँ, लड्डू बिखर जाए तो आज पानी दें।'
    ta: '{field}: சென்சார் ஈரம் காட்டுகிறது, ஆனால் களிமண்ணில் அப்போதும் பயிருக்குத் தண்ணீர் தேவைப்படலாம். ஒரு சாண் தோண்டி மண்ணைப் பிடித்துப் பாருங்கள், உருண்டை உதிர்ந்தால் இன்று பாய்ச்சுங்கள்.'
  rainfed_moist:
    en: '{field} is rainfed, and its soil has enough water {day}.'
    hi: '{field} बारिश पर निर्भर है, और {day} मिट्टी में पर्याप्त नमी है।'
    ta: '{field} மானாவாரி நிலம்; {day} மண்ணில் போதுமான ஈரம் உள்ளது.'
  rainfed_dry:
    en: '{field} is rainfed and short of water, so weed and mulch to save moisture.'
    hi: '{field} बारिश पर निर्भर है और नमी कम है, इसलिए निराई और मल्चिंग से नमी बचाएँ।'
    ta: '{field} மானாவாரி நிலம்; ஈரம் குறைவாக இருப்பதால் களை எடுத்து மூடாக்கு இடுங்கள்.'
  not_sown:
    en: '{field} needs no water before sowing on {sowing_date}. Sow into moist soil.'
    hi: '{field}: {sowing_date} की बुवाई से पहले फसल को पानी नहीं चाहिए। बुवाई नम मिट्टी में करें।'
    ta: '{field}: {sowing_date} விதைப்புக்கு முன் பயிருக்குத் தண்ணீர் தேவையில்லை. ஈரமான மண்ணில் விதையுங்கள்.'
  drying:
    en: The {crop} at {field} is almost ripe, so stop watering and let the field dry.
    hi: '{field}: {crop} की फसल पकने वाली है, इसलिए पानी बंद करके खेत सूखने दें।'
    ta: '{field}: {crop} பயிர் முற்றும் நிலையில் உள்ளது, தண்ணீரை நிறுத்தி வயலைக் காய விடுங்கள்.'
  ready_to_harvest:
    en: The {crop} at {field} is ready to harvest, and needs no more water.
    hi: '{field}: {crop} की फसल कटाई के लिए तैयार है, अब पानी नहीं चाहिए।'
    ta: '{field}: {crop} பயிர் அறுவடைக்குத் தயார், இனி தண்ணீர் வேண்டாம்.'
title:
  water_today:
    en: Water
    hi: पानी दें
    ta: பாய்ச்சுங்கள்
  not_yet:
    en: No water needed
    hi: पानी की ज़रूरत नहीं
    ta: தண்ணீர் தேவையில்லை
  watered:
    en: Watered
    hi: सिंचाई हो गई
    ta: பாசனம் முடிந்தது
  wait_for_rain:
    en: Wait for the rain
    hi: बारिश का इंतज़ार करें
    ta: மழைக்குக் காத்திருங்கள்
  wait_for_canal:
    en: Water at the canal turn
    hi: नहर की बारी पर पानी दें
    ta: வாய்க்கால் முறையில் பாய்ச்சுங்கள்
  last_watering_unknown:
    en: When did you last water?
    hi: पिछली सिंचाई कब की?
    ta: கடைசிப் பாசனம் எப்போது?
  sensor_wet:
    en: The sensor reads wet
    hi: सेंसर में मिट्टी गीली
    ta: சென்சார் ஈரம் காட்டுகிறது
  rainfed:
    en: Rainfed field
    hi: बारानी खेत
    ta: மானாவாரி வயல்
  not_sown:
    en: Not sown yet
    hi: बुवाई बाकी
    ta: இன்னும் விதைக்கவில்லை
  drying:
    en: Stop watering
    hi: पानी बंद करें
    ta: தண்ணீரை நிறுத்துங்கள்
  ready_to_harvest:
    en: Ready to harvest
    hi: कटाई के लिए तैयार
    ta: அறுவடைக்குத் தயார்
next:
  en: The next watering is due {day}.
  hi: अगली सिंचाई {day} करनी होगी।
  ta: அடுத்த பாசனம் {day} தேவைப்படும்.
next_amount:
  depth:
    en: It will take about {depth}.
    hi: तब करीब {depth} पानी लगेगा।
    ta: அப்போது சுமார் {depth} தண்ணீர் தேவைப்படும்.
  timed:
    en: It will take about {depth}, or {duration} of pumping in all.
    hi: तब करीब {depth} पानी लगेगा, यानी पंप कुल {duration} चलेगा।
    ta: அப்போது சுமார் {depth} தேவைப்படும், அதாவது மோட்டார் மொத்தம் {duration} ஓட வேண்டும்.
basins:
  en: The plants are young, so water only a circle around each, twice as wide as the plant.
  hi: पौधे छोटे हैं, इसलिए सिर्फ़ थाले में पानी दें, जो पौधे के फैलाव से दोगुना चौड़ा हो।
  ta: கன்றுகள் சிறியவை, அதனால் கன்றைப் போல இரு மடங்கு அகல வட்டப் பாத்தியில் மட்டும் தண்ணீர் விடுங்கள்.
end:
  dried:
    en: Stop watering {field} on {end_date}, for a harvest around {harvest_date}.
    hi: '{field}: कटाई {harvest_date} के आसपास होगी, इसलिए {end_date} से पानी बंद कर दें।'
    ta: '{field}: அறுவடை சுமார் {harvest_date}; அதனால் {end_date} முதல் தண்ணீரை நிறுத்துங்கள்.'
  picked_green:
    en: Keep watering {field} until the harvest, around {harvest_date}.
    hi: '{field}: फसल पूरी होने तक, यानी करीब {harvest_date} तक पानी देते रहें।'
    ta: '{field}: அறுவடை வரை, அதாவது சுமார் {harvest_date} வரை தண்ணீர் விடுங்கள்.'
no_next:
  en: No watering is due in the days that the forecast covers.
  hi: जितने दिन का मौसम पता है, उनमें सिंचाई की ज़रूरत नहीं दिखती।
  ta: முன்னறிவிப்பு உள்ள நாட்களில் பாசனம் தேவைப்படாது.
rain:
  en: About {depth} of rain is expected {day}.
  hi: '{day} करीब {depth} बारिश का अनुमान है।'
  ta: '{day} சுமார் {depth} மழை எதிர்பார்க்கப்படுகிறது.'
no_rain:
  en: No useful rain is in the forecast.
  hi: काम लायक बारिश का अनुमान नहीं है।
  ta: பயன் தரும் மழைக்கு வாய்ப்பில்லை.
if_no_rain:
  en: If it does not come by then, water the field.
  hi: तब तक बारिश न हो तो पानी दे दें।
  ta: அதற்குள் மழை வராவிட்டால் தண்ணீர் பாய்ச்சுங்கள்.
water_left:
  en: The soil has {share} of its water left.
  hi: मिट्टी में {share} पानी बचा है।
  ta: மண்ணில் {share} தண்ணீர் மீதம் உள்ளது.
standing_water:
  en: About {level} of water is standing in the field.
  hi: खेत में करीब {level} पानी खड़ा है।
  ta: வயலில் சுமார் {level} தண்ணீர் நிற்கிறது.
sensor:
  en: Your sensor read {moisture} moisture {day}.
  hi: सेंसर ने {day} {moisture} नमी बताई।
  ta: சென்சார் {day} {moisture} ஈரம் காட்டியது.
wet_but_due:
  en: By my count, water was due. If you watered or it rained, add it to the log.
  hi: मेरे हिसाब से पानी का समय हो गया था। पानी दिया हो या बारिश हुई हो तो दर्ज करें।
  ta: என் கணக்கில் நீர் தேவை. நீர் விட்டிருந்தாலோ மழை பெய்திருந்தாலோ பதிவு செய்யுங்கள்.
dry_region:
  en: The crop is driest {where}, so start there.
  hi: फसल {where} सबसे सूखी है, वहीं से शुरू करें।
  ta: '{where} பயிர் அதிகம் காய்ந்துள்ளது, அங்கிருந்து தொடங்குங்கள்.'
uniform:
  en: No image shows one part as drier, so water the whole field evenly.
  hi: किसी तस्वीर में कोई एक हिस्सा ज़्यादा सूखा नहीं दिखता, इसलिए सिंचाई पूरे खेत में बराबर करें।
  ta: எந்தப் பகுதியும் அதிகம் காய்ந்ததாகப் படத்தில் தெரியவில்லை, பாய்ச்சும்போது வயல் முழுவதும் சமமாகப் பாய்ச்சுங்கள்.
estimate:
  en: This is an estimate, so tell me if you have watered without logging it.
  hi: यह अनुमान है, कोई सिंचाई दर्ज करना रह गई हो तो मुझे बताइए।
  ta: இது ஒரு மதிப்பீடு; பதிவு செய்யாத பாசனம் இருந்தால் சொல்லுங்கள்.
too_far:
  en: I can plan only a week ahead, so this is today's advice.
  hi: मैं एक हफ़्ते आगे तक ही बता सकती हूँ, इसलिए यह आज की सलाह है।
  ta: ஒரு வாரம் வரை மட்டுமே சொல்ல முடியும், அதனால் இது இன்றைய ஆலோசனை.
reason:
  balance:
    en: The crop uses {use} a day and the soil is {depletion} short, and water is due at {trigger}.
    hi: फसल रोज़ {use} पानी लेती है, मिट्टी में {depletion} की कमी है, और {trigger} की कमी पर सिंचाई चाहिए।
    ta: பயிர் தினமும் {use} எடுக்கிறது, மண்ணில் {depletion} குறைவு; {trigger} குறைந்தால் பாசனம் தேவை.
  paddy:
    en: The crop uses {use} a day, more seeps away, and {level} of water is standing.
    hi: फसल रोज़ {use} पानी लेती है, कुछ नीचे रिसता है, और खेत में {level} पानी खड़ा है।
    ta: பயிர் தினமும் {use} எடுக்கிறது, கொஞ்சம் மண்ணில் இறங்குகிறது; வயலில் {level} தண்ணீர் நிற்கிறது.
  last_watering:
    en: You last watered {day}.
    hi: पिछली सिंचाई {day} हुई थी।
    ta: கடைசிப் பாசனம் {day} நடந்தது.
  raised:
    en: The {source} raised the need by {change}.
    hi: '{source} से ज़रूरत {change} बढ़ी।'
    ta: '{source} காரணமாகத் தேவை {change} கூடியது.'
  lowered:
    en: The {source} lowered the need by {change}.
    hi: '{source} से ज़रूरत {change} घटी।'
    ta: '{source} காரணமாகத் தேவை {change} குறைந்தது.'
source:
  satellite:
    en: satellite image
    hi: सैटेलाइट तस्वीर
    ta: செயற்கைக்கோள் படம்
  sensor:
    en: sensor reading
    hi: सेंसर की रीडिंग
    ta: சென்சார் அளவு
  rain:
    en: rain
    hi: बारिश
    ta: மழை
  watering:
    en: watering
    hi: सिंचाई
    ta: பாசனம்
stages_title:
  en: When {crop} needs water most
  hi: '{crop}: पानी कब सबसे ज़रूरी है'
  ta: '{crop}: தண்ணீர் மிக அவசியமான நிலைகள்'
stages:
  en: '{crop} needs water most at {stages}.'
  hi: '{crop} की फसल में पानी इन अवस्थाओं पर सबसे ज़रूरी है: {stages}।'
  ta: '{crop} பயிருக்குத் தண்ணீர் மிக அவசியமான நிலைகள்: {stages}.'
add_field:
  en: Add that field in the app, and I can tell you the day and the amount.
  hi: वह खेत ऐप में जोड़ें, तो मैं दिन और मात्रा भी बता दूँगी।
  ta: அந்த வயலைச் செயலியில் சேர்த்தால் நாளையும் அளவையும் சொல்கிறேன்.
none_logged:
  en: No watering is logged for this crop.
  hi: इस फसल की कोई सिंचाई दर्ज नहीं है।
  ta: இந்தப் பயிருக்குப் பாசனம் எதுவும் பதிவாகவில்லை.
fields:
  due:
    en: Water {names} today.
    hi: 'आज इनमें पानी दें: {names}।'
    ta: 'இன்று தண்ணீர் பாய்ச்ச வேண்டியவை: {names}.'
  unknown:
    en: I cannot tell yet for {names}.
    hi: 'इनके बारे में अभी नहीं कह सकती: {names}।'
    ta: 'இவற்றைப் பற்றி இப்போது சொல்ல முடியாது: {names}.'
  wet_but_due:
    en: At {names}, the sensor reads wet although water was due, so check the soil by hand.
    hi: '{names}: पानी का समय हो गया था, पर सेंसर मिट्टी गीली बता रहा है, इसलिए मिट्टी हाथ से जाँचें।'
    ta: '{names}: பாசன நேரம் வந்தும் சென்சார் ஈரம் காட்டுகிறது, அதனால் மண்ணைக் கையால் சோதியுங்கள்.'
  not_due:
    en: No watering is advised today for {names}.
    hi: 'इनमें आज सिंचाई की सलाह नहीं है: {names}।'
    ta: 'இன்று பாசனம் வேண்டாதவை: {names}.'
