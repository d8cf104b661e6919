status:
  refill: {en: 'Water {day}', hi: '{day} पानी दें', ta: '{day} நீர் தேவை'}
  estimate: {en: 'Water {day}, by our estimate', hi: 'अनुमान है कि {day} पानी चाहिए', ta: '{day} நீர் தேவைப்படலாம்'}
  pre_sowing: {en: 'Water {day}, before sowing', hi: '{day} पलेवा करें', ta: 'விதைக்கும் முன் {day} நீர் தேவை'}
  puddling: {en: 'Water {day}, for puddling', hi: 'लेव के लिए {day} पानी भरें', ta: 'சேற்று உழவுக்கு {day} நீர் தேவை'}
  establishment: {en: 'Water {day}, so the plants take root', hi: 'जड़ जमने के लिए {day} पानी दें', ta: 'வேர் பிடிக்க {day} நீர் தேவை'}
  crown_root: {en: 'Water {day}, for the crown roots', hi: 'शिखर जड़ों के लिए {day} पानी दें', ta: 'கிரீட வேருக்கு {day} நீர் தேவை'}
  unlogged: {en: 'Nothing logged since {date}', hi: '{date} के बाद कुछ दर्ज नहीं', ta: '{date} பிறகு பதிவு இல்லை'}
  not_yet: {en: Enough water for now, hi: अभी पानी काफ़ी है, ta: ஈரம் போதுமானது}
  watered: {en: Watering logged, hi: सिंचाई दर्ज है, ta: பாசனம் பதிவானது}
  routine: {en: This week’s routine, hi: इस हफ़्ते का नियम, ta: இந்த வார வழக்கம்}
  skip_routine: {en: This week’s routine, hi: इस हफ़्ते का नियम, ta: இந்த வார வழக்கம்}
  wait_for_rain: {en: Rain is coming, hi: बारिश आने वाली है, ta: மழை வருகிறது}
  wait_for_wind: {en: Strong wind is coming, hi: तेज़ हवा आने वाली है, ta: பலத்த காற்று வருகிறது}
  wait_for_pump: {en: The pump is busy, hi: पंप खाली नहीं है, ta: மோட்டார் வேறு வயலுக்கு}
  wait_for_canal: {en: The crop needs water, hi: फसल को पानी चाहिए, ta: பயிருக்கு நீர் தேவை}
  save_water: {en: Your water is limited, hi: पानी सीमित है, ta: நீர் குறைவாக உள்ளது}
  last_watering_unknown: {en: One question first, hi: पहले एक सवाल, ta: முதலில் ஒரு கேள்வி}
  sensor_wet: {en: Your sensor reads wet, hi: सेंसर में मिट्टी गीली है, ta: சென்சாரில் ஈரம் அதிகம்}
  rainfed: {en: Rainfed field, hi: बारानी खेत, ta: மானாவாரி வயல்}
  not_sown: {en: Not sown yet, hi: बुवाई बाकी है, ta: இன்னும் விதைக்கவில்லை}
  resting: {en: Before flowering, hi: फूल आने से पहले, ta: பூக்கும் முன்}
  drying: {en: The crop is almost ripe, hi: फसल लगभग पक गई है, ta: பயிர் முற்றி வருகிறது}
  ready_to_harvest: {en: The season is complete, hi: सीज़न पूरा हुआ, ta: பருவம் முடிந்தது}
  empty: {en: Harvested, hi: कटाई हो गई, ta: அறுவடை முடிந்தது}
headline:
  pump: {en: 'Run the pump {amount}', hi: 'पंप {amount} चलाएँ', ta: '{amount} மோட்டாரை ஓட்டுங்கள்'}
  pump_times: {en: 'Run the pump {start} to {end}', hi: '{start} से {end} बजे तक पंप चलाएँ', ta: '{start} முதல் {end} மணி வரை மோட்டாரை ஓட்டுங்கள்'}
  drip: {en: 'Run the drip {amount}', hi: 'ड्रिप {amount} चलाएँ', ta: '{amount} சொட்டுநீர் விடுங்கள்'}
  field: {en: 'Give {amount} of water', hi: '{amount} पानी दें', ta: '{amount} நீர் பாய்ச்சுங்கள்'}
  litre: {en: 'Give {amount}', hi: '{amount} पानी दें', ta: '{amount} நீர் விடுங்கள்'}
  plant_litre: {en: 'Give each plant {amount}', hi: 'हर पौधे को {amount} पानी दें', ta: 'ஒரு செடிக்கு {amount} விடுங்கள்'}
  basin: {en: 'Fill each basin {amount} deep', hi: 'हर थाले में {amount} पानी भरें', ta: 'வட்டப் பாத்தியில் {amount} நீர் கட்டுங்கள்'}
  paddy: {en: Fill the field 2 inches deep, hi: खेत में 2 इंच पानी भरें, ta: வயலில் 2 அங்குலம் நீர் கட்டுங்கள்}
  unlogged: {en: 'Did you water?', hi: 'क्या आपने पानी दिया?', ta: 'நீர் விட்டீர்களா?'}
  not_yet: &no_water {en: 'No water {day}', hi: '{day} पानी न दें', ta: '{day} நீர் வேண்டாம்'}
  watered: {en: Done for today, hi: आज के लिए काफ़ी, ta: இன்றைக்கு இது போதும்}
  skip_routine: {en: 'Skip the drip {day}', hi: '{day} ड्रिप न चलाएँ', ta: '{day} சொட்டுநீர் வேண்டாம்'}
  wait_for_rain: {en: Wait for the rain, hi: बारिश का इंतज़ार करें, ta: மழைக்குக் காத்திருங்கள்}
  wait_for_wind: {en: Water after the wind drops, hi: हवा थमने पर पानी दें, ta: காற்று ஓய்ந்த பின் பாய்ச்சுங்கள்}
  wait_for_pump: {en: Wait for the pump, hi: पंप की बारी आने दें, ta: முறை வரும் வரை பொறுங்கள்}
  wait_for_canal: {en: Water at your next canal turn, hi: नहर की अगली बारी पर पानी दें, ta: அடுத்த வாய்க்கால் முறையில் பாய்ச்சுங்கள்}
  save_water: {en: Keep your water for later, hi: पानी बाद के लिए बचाएँ, ta: நீரைச் சேமித்து வையுங்கள்}
  last_watering_unknown: {en: 'When did you last water?', hi: 'पिछली बार पानी कब दिया?', ta: 'கடைசியாக எப்போது நீர் விட்டீர்கள்?'}
  sensor_wet: *no_water
  hand_check: {en: Check the soil by hand, hi: मिट्टी हाथ से जाँचें, ta: மண்ணைக் கையால் சோதியுங்கள்}
  standing_water: {en: 'Is water standing?', hi: 'क्या खेत में पानी खड़ा है?', ta: 'வயலில் நீர் நிற்கிறதா?'}
  rainfed: {en: The soil has enough water, hi: मिट्टी में नमी काफ़ी है, ta: மண்ணில் ஈரம் போதும்}
  needs_rain: {en: The crop needs rain, hi: फसल को बारिश चाहिए, ta: பயிருக்கு மழை தேவை}
  not_sown: {en: No water needed yet, hi: अभी पानी की ज़रूरत नहीं, ta: இன்னும் நீர் வேண்டாம்}
  rainfed_not_sown: {en: Sow after a good rain, hi: अच्छी बारिश के बाद बोएँ, ta: நல்ல மழைக்குப் பின் விதையுங்கள்}
  resting: {en: Let the trees rest, hi: पेड़ों को आराम दें, ta: மரங்களுக்கு ஓய்வு கொடுங்கள்}
  drying: {en: Stop watering, hi: सिंचाई बंद करें, ta: பாசனத்தை நிறுத்துங்கள்}
  wait_to_harvest: {en: Wait before you harvest, hi: कटाई से पहले रुकें, ta: அறுவடைக்குக் காத்திருங்கள்}
  rainfed_drying: {en: Get ready to harvest, hi: कटाई की तैयारी करें, ta: அறுவடைக்குத் தயாராகுங்கள்}
  ready_to_harvest: {en: Ready to harvest, hi: कटाई के लिए तैयार, ta: அறுவடைக்குத் தயார்}
  empty: {en: The field is empty, hi: खेत खाली है, ta: வயல் காலியாக உள்ளது}
daily_amount: {en: '{amount} a day', hi: 'रोज़ {amount}', ta: 'தினமும் {amount}'}
detail:
  unlogged: {en: 'If not: {advice}.', hi: 'नहीं दिया हो तो {advice}।', ta: 'இல்லையெனில் {advice}.'}
  depth: {en: 'That is about {amount} of water.', hi: 'यानी करीब {amount} पानी।', ta: 'அதாவது சுமார் {amount} நீர்.'}
  plant_litre: {en: 'That is {amount} for each plant.', hi: 'यानी हर पौधे को {amount}।', ta: 'அதாவது ஒரு செடிக்கு {amount}.'}
  continued:
    en: This is the rest of the watering that you began.
    hi: यह शुरू की हुई सिंचाई का बाकी हिस्सा है।
    ta: இது நீங்கள் தொடங்கிய பாசனத்தின் மீதி.
  several_days:
    en: 'Water a new part each day: {total} in all, over {count} days.'
    hi: 'हर दिन अगला हिस्सा सींचें: {count} दिन में कुल {total}।'
    ta: 'தினமும் அடுத்த பகுதிக்குப் பாய்ச்சுங்கள்: {count} நாட்களில் மொத்தம் {total}.'
  next_turn:
    en: Water one part well, and the next part at your next canal turn.
    hi: एक हिस्सा अच्छे से सींचें, और अगला हिस्सा नहर की अगली बारी पर।
    ta: ஒரு பகுதிக்கு நன்றாகப் பாய்ச்சி, அடுத்த பகுதிக்கு அடுத்த வாய்க்கால் முறையில் பாய்ச்சுங்கள்.
  short_supply:
    en: Your supply covers only about {percentage} of the crop’s use.
    hi: आपके पानी से फसल की करीब {percentage} ज़रूरत ही पूरी होती है।
    ta: பயிரின் நீர்த் தேவையில் சுமார் {percentage} மட்டுமே கிடைக்கிறது.
  paddy:
    en: Stop when the water stands 2 inches deep.
    hi: 2 इंच पानी भर जाए तो रोक दें।
    ta: 2 அங்குலம் நீர் நின்றதும் நிறுத்துங்கள்.
  young_basin:
    en: Water only a circle around each young plant, twice as wide as the plant.
    hi: पौधे छोटे हैं, इसलिए सिर्फ़ थाले में पानी दें, जो पौधे के फैलाव से दोगुना चौड़ा हो।
    ta: கன்றைப் போல இரு மடங்கு அகல வட்டப் பாத்தியில் மட்டும் நீர் விடுங்கள்.
  basin:
    en: Water only a basin {feet} feet wide under each tree.
    hi: हर पेड़ के नीचे सिर्फ़ {feet} फुट चौड़े थाले में पानी दें।
    ta: ஒவ்வொரு மரத்தின் கீழும் {feet} அடி அகல வட்டப் பாத்தியில் மட்டும் நீர் விடுங்கள்.
  pre_sowing:
    en: Sow when the soil is fit to plough.
    hi: खेत में ओट आने पर बुवाई करें।
    ta: மண் உழவுப் பதம் வந்ததும் விதையுங்கள்.
  puddling:
    en: Puddle and level the field, and transplant once the mud has settled.
    hi: लेव लगाकर खेत बराबर करें, और मिट्टी बैठने पर रोपाई करें।
    ta: சேற்று உழவு செய்து சமன்படுத்தி, சேறு படிந்ததும் நடவு செய்யுங்கள்.
  estimated_flow:
    en: The time is estimated from your pump’s horsepower.
    hi: समय का अनुमान पंप के हॉर्सपावर से लगाया है।
    ta: இது மோட்டாரின் குதிரைத்திறனை வைத்த தோராய நேரம்.
  next:
    en: The next watering is due {next_day}.
    hi: अगली सिंचाई {next_day} करनी होगी।
    ta: அடுத்த பாசனம் {next_day} தேவைப்படும்.
  next_amount:
    en: 'Then: {advice}.'
    hi: तब {advice}।
    ta: அப்போது {advice}.
  no_next:
    en: No watering is due up to {date}.
    hi: '{date} तक सिंचाई की ज़रूरत नहीं दिखती।'
    ta: '{date} வரை பாசனம் தேவைப்படாது.'
  routine:
    en: We count this every day up to {date}, so you need not log it.
    hi: हम इसे {date} तक रोज़ गिनेंगे, दर्ज करने की ज़रूरत नहीं।
    ta: '{date} வரை தினமும் இதைக் கணக்கில் எடுப்போம்; பதிவு செய்ய வேண்டாம்.'
  skip_routine:
    en: The rain gives the crop enough.
    hi: बारिश से फसल को काफ़ी पानी मिल रहा है।
    ta: மழையே பயிருக்குப் போதும்.
  rain:
    en: About {depth} of rain is expected {rain_day}.
    hi: '{rain_day} करीब {depth} बारिश का अनुमान है।'
    ta: '{rain_day} சுமார் {depth} மழை எதிர்பார்க்கப்படுகிறது.'
  no_rain:
    en: No useful rain is in the forecast.
    hi: काम लायक बारिश का अनुमान नहीं है।
    ta: பயன் தரும் மழைக்கு வாய்ப்பில்லை.
  wait_for_rain:
    en: If it does not come by then, water the field.
    hi: तब तक बारिश न हो तो पानी दे दें।
    ta: அதற்குள் மழை வராவிட்டால் நீர் பாய்ச்சுங்கள்.
  wait_for_wind:
    en: In wet soil, strong gusts can flatten the crop.
    hi: गीली मिट्टी में तेज़ झोंकों से फसल गिर सकती है।
    ta: ஈர மண்ணில் பலத்த காற்றால் பயிர் சாய்ந்துவிடும்.
  wait_for_pump:
    en: Your other fields take all the power. If you have other water, do not wait.
    hi: सारी बिजली दूसरे खेतों में लग रही है। दूसरा पानी मिल सके तो इंतज़ार न करें।
    ta: மின்சாரம் முழுவதும் மற்ற வயல்களுக்குப் போகிறது. வேறு நீர் இருந்தால் காத்திருக்க வேண்டாம்.
  pump_turn:
    en: This field has its turn {next_day}.
    hi: इस खेत की बारी {next_day} है।
    ta: இந்த வயலின் முறை {next_day}.
  early_turn:
    en: It is a little early, to free the pump for other fields.
    hi: थोड़ा पहले दें, ताकि पंप दूसरे खेतों को मिले।
    ta: மற்ற வயல்களுக்கு மோட்டார் கிடைக்க, சற்று முன்பே பாய்ச்சுங்கள்.
  wait_for_canal:
    en: If you have other water, do not wait.
    hi: दूसरा पानी मिल सके तो इंतज़ार न करें।
    ta: வேறு நீர் இருந்தால் காத்திருக்க வேண்டாம்.
  save_water:
    en: The soil is dry, but your next watering does most good {next_day}.
    hi: मिट्टी सूखी है, पर अगली सिंचाई का सबसे ज़्यादा फ़ायदा {next_day} होगा।
    ta: மண் காய்ந்துள்ளது, ஆனால் அடுத்த பாசனம் {next_day} செய்தால்தான் அதிகப் பலன்.
  last_watering_unknown:
    en: With your answer, we can say when to water.
    hi: आपके जवाब से पता चलेगा कि पानी कब देना है।
    ta: பதில் சொன்னால் பாசன நாளைச் சொல்வோம்.
  sensor_wet:
    en: Your sensor finds enough water in the soil.
    hi: सेंसर के हिसाब से मिट्टी में पानी काफ़ी है।
    ta: மண்ணில் போதுமான ஈரம் இருப்பதாக சென்சார் காட்டுகிறது.
  wet_but_due:
    en: Water was due by our count, so if you watered or it rained, add it to the log.
    hi: हमारे हिसाब से पानी का समय हो गया था, इसलिए पानी दिया हो या बारिश हुई हो तो दर्ज करें।
    ta: எங்கள் கணக்கில் நீர் தேவை; நீர் விட்டிருந்தாலோ மழை பெய்திருந்தாலோ பதிவு செய்யுங்கள்.
  hand_check:
    en: Squeeze soil from a hand deep, and water today if the ball crumbles.
    hi: एक बित्ता गहरी मिट्टी का लड्डू बनाएँ, बिखर जाए तो आज पानी दें।
    ta: ஒரு சாண் ஆழ மண்ணை உருட்டுங்கள்; உதிர்ந்தால் இன்றே நீர் பாய்ச்சுங்கள்.
  standing_water:
    en: If it is, give none today; if not, tell us.
    hi: खड़ा हो तो आज पानी न दें, न हो तो हमें बताएँ।
    ta: நின்றால் இன்று நீர் வேண்டாம்; இல்லையெனில் சொல்லுங்கள்.
  needs_rain:
    en: Weed and mulch to save moisture, and hold back fertilizer until it rains.
    hi: नमी बचाने के लिए निराई करें और पलवार बिछाएँ, और बारिश होने तक खाद न डालें।
    ta: ஈரத்தைக் காக்க களை எடுத்து மூடாக்கு போடுங்கள்; மழை வரும் வரை உரம் வேண்டாம்.
  not_sown:
    en: Your planting date is {date}. Plant into moist soil.
    hi: बुवाई या रोपाई की तारीख {date} है। तब मिट्टी में नमी होनी चाहिए।
    ta: விதைப்பு அல்லது நடவு நாள் {date}. அப்போது மண்ணில் ஈரம் இருக்க வேண்டும்.
  resting:
    en: Dry soil now brings more flowers, so the trees need no water until {date}.
    hi: अभी मिट्टी सूखी रहे तो फूल ज़्यादा आते हैं, इसलिए {date} तक पानी नहीं चाहिए।
    ta: இப்போது மண் காய்ந்தால் பூ அதிகம் பிடிக்கும்; {date} வரை நீர் வேண்டாம்.
  drying:
    en: The harvest is expected around {date}. If the crop is still green, give it more days.
    hi: कटाई {date} के आसपास होगी। फसल अभी हरी हो तो उसके दिन बढ़ा दें।
    ta: அறுவடை சுமார் {date} அன்று வரும். பயிர் பச்சையாக இருந்தால் நாட்களைக் கூட்டுங்கள்.
  ready_to_harvest:
    en: The crop needs no more water.
    hi: फसल को अब पानी नहीं चाहिए।
    ta: பயிருக்கு இனி நீர் வேண்டாம்.
  empty:
    en: Start a new season when you sow again or keep a ratoon.
    hi: दोबारा बुवाई करें या पेड़ी रखें, तब नया सीज़न शुरू करें।
    ta: மீண்டும் விதைத்தாலோ மறுதாம்பு விட்டாலோ புதிய பருவம் தொடங்குங்கள்.
sentence: {en: '{text}.', hi: '{text}।', ta: '{text}.'}
