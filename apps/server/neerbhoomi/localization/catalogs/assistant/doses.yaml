tank:
  spray: &spray
    en: spray {amount} of {product} in each {litres} litre tank
    hi: '{litres} लीटर की हर टंकी में {amount} {product} मिलाकर छिड़कें'
    ta: '{litres} லிட்டர் டேங்குக்கு {amount} {product} கலந்து தெளியுங்கள்'
  post_emergence: *spray
  pre_emergence:
    en: spray moist soil with {amount} of {product} in each {litres} litre tank
    hi: '{litres} लीटर की हर टंकी में {amount} {product} मिलाकर नम मिट्टी पर छिड़कें'
    ta: '{litres} லிட்டர் டேங்குக்கு {amount} {product} கலந்து ஈர மண்ணில் தெளியுங்கள்'
  drench:
    en: drench the roots with {amount} of {product} in each {litres} litre tank
    hi: '{litres} लीटर की हर टंकी में {amount} {product} मिलाकर जड़ों के पास डालें'
    ta: '{litres} லிட்டர் டேங்குக்கு {amount} {product} கலந்து வேர்ப் பகுதியில் ஊற்றுங்கள்'
tanks:
  en: { one: '{number} tank', other: '{number} tanks' }
  hi: '{number} टंकी'
  ta: '{number} டேங்க்'
tank_count:
  en: '{tanks} for {area}'
  hi: '{area} में {tanks} घोल लगेगा'
  ta: '{area} பரப்புக்கு {tanks} தேவை'
soil:
  en: apply {amount} of {product} to the soil for {area}
  hi: '{area} में {amount} {product} मिट्टी में डालें'
  ta: '{area} பரப்புக்கு {amount} {product} மண்ணில் இடுங்கள்'
with_manure:
  en: mix {amount} of {product} with {carrier} of moist manure for {area}, and spread it near the roots
  hi: '{area} के लिए {amount} {product} को {carrier} नम गोबर की खाद में मिलाकर जड़ों के पास डालें'
  ta: '{area} பரப்புக்கு {amount} {product} மருந்தை {carrier} ஈரமான தொழு உரத்தில் கலந்து வேர்ப் பகுதியில் இடுங்கள்'
with_sand:
  en: mix {amount} of {product} with {carrier} of sand for {area}, spread it and irrigate
  hi: '{area} के लिए {amount} {product} को {carrier} रेत में मिलाकर बिखेरें और सिंचाई करें'
  ta: '{area} பரப்புக்கு {amount} {product} மருந்தை {carrier} மணலில் கலந்து தூவி, நீர் பாய்ச்சுங்கள்'
each:
  seed_treatment:
    en: at the next sowing, treat each kilogram of seed with {amount} of {product}
    hi: अगली बुवाई में हर किलो बीज को {amount} {product} से उपचारित करें
    ta: அடுத்த விதைப்பில் ஒரு கிலோ விதைக்கு {amount} {product} கலந்து விதை நேர்த்தி செய்யுங்கள்
  bait:
    en: put {amount} of {product} bait deep inside each live burrow, away from children and animals
    hi: हर चालू बिल में गहराई पर {amount} {product} का चारा रखें, बच्चों और पशुओं की पहुँच से दूर
    ta: எலி உள்ள ஒவ்வொரு வளையின் ஆழத்திலும் {amount} {product} இரையை, குழந்தைகளுக்கும் கால்நடைகளுக்கும் எட்டாதபடி வையுங்கள்
  soil:
    en: work {amount} of {product} into the soil around each grown tree, twice a year
    hi: साल में दो बार हर बड़े पेड़ के थाले में {amount} {product} मिलाएँ
    ta: ஆண்டுக்கு இரு முறை வளர்ந்த மரம் ஒன்றுக்கு {amount} {product} மண்ணில் இடுங்கள்
  soil_with_manure:
    en: mix {amount} of {product} with a basket of moist manure, and work it in around each affected plant
    hi: हर प्रभावित पौधे के थाले में {amount} {product} एक टोकरी नम गोबर की खाद में मिलाकर डालें
    ta: பாதித்த மரம் ஒன்றுக்கு {amount} {product} மருந்தை ஒரு கூடை ஈரமான தொழு உரத்தில் கலந்து இடுங்கள்
bordeaux_mixture:
  en: spray {product}, made from {amount} each of copper sulphate and lime, dissolved separately, for {litres} litres of water
  hi: '{litres} लीटर पानी के लिए {amount} नीला थोथा और उतना ही चूना अलग-अलग घोलकर मिलाएँ, और यह {product} छिड़कें'
  ta: '{litres} லிட்டர் தண்ணீருக்கு மயில் துத்தம், சுண்ணாம்பு தலா {amount} தனித்தனியே கரைத்துச் சேர்த்து, இந்த {product} தெளியுங்கள்'
mixing:
  tank:
    en: Mix {amount} of {product} in {litres} litres of water.
    hi: '{litres} लीटर पानी में {amount} {product} घोलें।'
    ta: '{litres} லிட்டர் தண்ணீரில் {amount} {product} கலக்குங்கள்.'
  total:
    en: For {area}, that is {total} in {water}, or {tanks}.
    hi: '{area} के लिए कुल {total} दवा और {water} पानी, यानी {tanks}।'
    ta: '{area} பரப்புக்கு மொத்தம் {total} மருந்தும் {water} தண்ணீரும், அதாவது {tanks}.'
stock_solution:
  en: To measure so little, stir {total} into {count} cups of water and put one cup in each tank; never drink from that cup.
  hi: इतनी कम दवा नापने के लिए {total} दवा {count} कप पानी में घोलें और हर टंकी में एक कप डालें; उस कप से कभी कुछ न पिएँ।
  ta: இவ்வளவு சிறிய அளவுக்கு, {total} மருந்தை {count} கப் தண்ணீரில் கரைத்து டேங்குக்கு ஒரு கப் ஊற்றுங்கள்; அந்தக் கப்பில் எதையும் குடிக்கக் கூடாது.
hormone_limit:
  en: Measure it exactly, as more makes them fall.
  hi: ठीक नापकर डालें, ज़्यादा दवा से झड़ना बढ़ता है।
  ta: சரியாக அளந்து கலக்குங்கள்; அளவு கூடினால் உதிர்வு அதிகமாகும்.
surfactant:
  en: Add the surfactant that is sold with it, as its label says.
  hi: इसके साथ मिलने वाला चिपकाने का घोल लेबल के अनुसार मिलाएँ।
  ta: இதனுடன் வரும் ஒட்டும் திரவத்தை லேபிளில் உள்ளபடி சேருங்கள்.
waiting:
  days:
    en: Wait {days} after spraying {product} before you harvest.
    hi: '{product} छिड़कने के बाद {days} तक कटाई या तुड़ाई न करें।'
    ta: '{product} தெளித்த பிறகு {days} அறுவடை செய்யக் கூடாது.'
  label:
    en: I have no waiting period for {product} on this crop, so wait as long as its label says.
    hi: इस फसल पर {product} के बाद कितने दिन रुकना है, यह मुझे नहीं पता; लेबल पर लिखे दिन रुकें।
    ta: இந்தப் பயிரில் {product} தெளித்த பின் காத்திருக்கும் காலம் எனக்குத் தெரியாது; லேபிளில் உள்ள நாட்கள் காத்திருங்கள்.
  none:
    en: There is no waiting period after {product}; wash the produce before eating it.
    hi: '{product} के बाद रुकने की ज़रूरत नहीं, उपज धोकर खाएँ।'
    ta: '{product} இட்ட பின் காத்திருக்கத் தேவையில்லை; விளைபொருளைக் கழுவிச் சாப்பிடுங்கள்.'
interval:
  repeat:
    en: Check the crop after 10 days. Spray again only if the problem is still spreading, and if the harvest is far enough off.
    hi: 10 दिन बाद फसल देखें। समस्या बढ़ रही हो और कटाई दूर हो, तभी दोबारा छिड़कें।
    ta: 10 நாட்கள் கழித்துப் பயிரைப் பாருங்கள். பாதிப்பு தொடர்ந்து, அறுவடைக்கு நாள் இருந்தால் மட்டும் மறுபடி தெளியுங்கள்.
  once:
    en: Use it only once in a season.
    hi: इसे एक मौसम में एक ही बार इस्तेमाल करें।
    ta: இதை ஒரு பருவத்தில் ஒரு முறை மட்டும் பயன்படுத்துங்கள்.
rainfast:
  en: The spray needs {hours} dry hours. If it rains sooner, check the crop after a few days before you spray again.
  hi: छिड़काव के बाद {hours} घंटे बारिश नहीं होनी चाहिए। पहले बारिश हो जाए तो कुछ दिन बाद फसल देखकर ही दोबारा छिड़कें।
  ta: தெளித்த பின் {hours} மணி நேரம் மழை இருக்கக் கூடாது. அதற்குள் பெய்தால், சில நாட்கள் கழித்துப் பயிரைப் பார்த்த பிறகே மறுபடி தெளியுங்கள்.
safety:
  en: Keep children and animals out of the field, spray when bees are not flying, and wash with soap afterwards.
  hi: बच्चों और पशुओं को खेत से दूर रखें, मधुमक्खियाँ उड़ती हों तब न छिड़कें, और बाद में साबुन से नहाएँ।
  ta: குழந்தைகளையும் கால்நடைகளையும் வயலுக்குள் விடாதீர்கள்; தேனீக்கள் பறக்கும்போது தெளிக்காதீர்கள்; பிறகு சோப்புப் போட்டுக் குளியுங்கள்.
no_other:
  en: I know no other registered product for this.
  hi: इसके लिए कोई और पंजीकृत दवा मुझे नहीं पता।
  ta: இதற்குப் பதிவு செய்யப்பட்ட வேறு மருந்து எனக்குத் தெரியாது.
other_product:
  en: I have no checked dose of that product for this, so here is a different one.
  hi: इसके लिए उस दवा की जाँची हुई मात्रा मेरे पास नहीं है, इसलिए दूसरी दवा बता रही हूँ।
  ta: இதற்கு அந்த மருந்தின் சரிபார்த்த அளவு என்னிடம் இல்லை; அதனால் வேறு மருந்தைச் சொல்கிறேன்.
sole_crop:
  en: Not where another crop is mixed in.
  hi: साथ में दूसरी फसल बोई हो तो न छिड़कें।
  ta: ஊடுபயிர் இருந்தால் தெளிக்க வேண்டாம்.
too_late:
  en: weed by hand, as this crop is too old for a spray. The time for {product} is {days} after sowing.
  hi: हाथ से निराई करें, यह फसल छिड़काव की उम्र पार कर चुकी है। {product} का समय बुवाई के {days} बाद होता है।
  ta: கைக்களை எடுங்கள்; இந்தப் பயிர் மருந்துக்கான வயதைக் கடந்துவிட்டது. {product} விதைத்து {days} கழித்துத் தெளிக்க வேண்டியது.
card:
  gram: { en: '{value} g', hi: '{value} ग्राम', ta: '{value} கிராம்' }
  millilitre: { en: '{value} ml', hi: '{value} मिली', ta: '{value} மி.லி.' }
  per_tank: { en: 'a {litres} L tank', hi: '{litres} लीटर टंकी में', ta: '{litres} லி. டேங்குக்கு' }
  tanks_here: { en: tanks here, hi: टंकी इस खेत में, ta: டேங்க் இங்கு }
  tanks_for_area: { en: 'tanks for {area}', hi: 'टंकी, {area} में', ta: 'டேங்க், {area}' }
  total: { en: '{total} for {area}', hi: '{area} के लिए {total}', ta: '{area} பரப்புக்கு {total}' }
  registered:
    en: Registered for {crop}
    hi: '{crop} के लिए पंजीकृत'
    ta: '{crop} பயிருக்குப் பதிவானது'
  best_today: { en: best today, hi: आज सबसे अच्छा, ta: இன்று ஏற்ற நேரம் }
  no_time: { en: Not today, hi: आज नहीं, ta: இன்று வேண்டாம் }
  no_time_label: { en: no good hour left, hi: सही समय नहीं बचा, ta: ஏற்ற நேரம் இல்லை }
  hours:
    morning: { en: '{start}–{end} am', hi: 'सुबह {start}–{end}', ta: 'காலை {start}–{end}' }
    midday: { en: '{start} am–{end} pm', hi: '{start}–{end} बजे', ta: '{start}–{end} மணி' }
    afternoon: { en: '{start}–{end} pm', hi: '{start}–{end} बजे', ta: '{start}–{end} மணி' }
