subject: {en: Field log, hi: खेत का रिकॉर्ड, ta: வயல் பதிவேடு}
# Every Hindi entry is feminine, so that one verb form fits them all.
entry:
  watering: {en: 'a watering of {amount}', hi: '{amount} की सिंचाई', ta: '{amount} பாசனம்'}
  watering_without_amount: {en: a full watering, hi: पूरी सिंचाई, ta: முழுப் பாசனம்}
  rain: {en: '{amount} of rain', hi: '{amount} बारिश', ta: '{amount} மழை'}
  rain_without_amount: {en: no rain, hi: शून्य बारिश, ta: மழை இல்லை}
  dry: {en: dry soil, hi: सूखी मिट्टी, ta: மண் காய்ந்துள்ளது}
  drying: {en: drying soil, hi: सूखती मिट्टी, ta: மண் காய்கிறது}
  moist: {en: moist soil, hi: नम मिट्टी, ta: மண் ஈரமாக உள்ளது}
  wet: {en: wet soil, hi: गीली मिट्टी, ta: மண் சேறாக உள்ளது}
  fertilizer: {en: 'a dose of {product}', hi: '{product} की खुराक', ta: '{product} இட்டது'}
  weighed_fertilizer: {en: '{weight} of {product}', hi: '{weight} {product} की खुराक', ta: '{weight} {product} இட்டது'}
  spray: {en: 'a spray of {product}', hi: '{product} की स्प्रे', ta: '{product} தெளித்தது'}
  weeding: {en: weeding, hi: निराई, ta: களை எடுத்தது}
  scouting: {en: a check for pests, hi: कीट-रोग की जाँच, ta: பூச்சி நோய் பார்த்தது}
product:
  fertilizer: {en: fertilizer, hi: खाद, ta: உரம்}
  spray: {en: pesticide, hi: दवा, ta: மருந்து}
question:
  en: Shall I log {entry} at {field} {day}?
  hi: '{field} में {day} {entry} दर्ज कर दूँ?'
  ta: '{field} பதிவேட்டில் {day} {entry} என்று எழுதட்டுமா?'
correction:
  en: Shall I change that entry to {entry} at {field} {day}?
  hi: 'उसे सुधारकर {field} में {day} {entry} कर दूँ?'
  ta: '{field} பதிவேட்டில் {day} {entry} என்று திருத்தட்டுமா?'
stored:
  en: I have logged {entry} at {field} {day}.
  hi: '{field} में {day} {entry} दर्ज कर दी है।'
  ta: '{field} பதிவேட்டில் {day} {entry} என்று எழுதிவிட்டேன்.'
exists:
  en: The log of {field} already has {entry} {day}.
  hi: '{field} में {day} {entry} पहले से दर्ज है।'
  ta: '{field} பதிவேட்டில் {day} {entry} என்று ஏற்கெனவே உள்ளது.'
duplicate:
  en: I have not added it twice.
  hi: इसलिए दोबारा नहीं लिखी।
  ta: அதனால் மறுபடி எழுதவில்லை.
addition:
  en: Shall I add {entry} as well?
  hi: क्या {entry} और जोड़ दूँ?
  ta: கூடவே {entry} சேர்க்கட்டுமா?
replacement:
  en: Shall I change it to {entry}?
  hi: उसे बदलकर {entry} कर दूँ?
  ta: அதை {entry} என்று மாற்றட்டுமா?
deletion:
  en: The log of {field} has {entry} {day}. Shall I remove it?
  hi: '{field} में {day} {entry} दर्ज है। उसे हटा दूँ?'
  ta: '{field} பதிவேட்டில் {day} {entry} என்று உள்ளது. அதை நீக்கட்டுமா?'
deleted:
  en: I have removed the entry of {entry} at {field} {day}.
  hi: '{field} में {day} दर्ज {entry} हटा दी है।'
  ta: '{field} பதிவேட்டில் {day} {entry} என்று இருந்ததை நீக்கிவிட்டேன்.'
not_stored:
  en: All right, I have not changed the log.
  hi: ठीक है, मैंने रिकॉर्ड में कुछ नहीं बदला।
  ta: சரி, பதிவேட்டில் எதையும் மாற்றவில்லை.
not_done:
  en: All right, I have logged nothing. Tell me once it is done.
  hi: ठीक है, मैंने कुछ दर्ज नहीं किया। हो जाए तब बता दीजिए।
  ta: சரி, எதையும் பதிவு செய்யவில்லை. முடிந்ததும் சொல்லுங்கள்.
which_entry:
  en: I have removed nothing. To remove an entry, name it, as in “delete yesterday's watering”.
  hi: मैंने कुछ नहीं हटाया। जो हटाना है उसका नाम लें, जैसे “कल की सिंचाई हटा दो”।
  ta: எதையும் நீக்கவில்லை. எதை நீக்க வேண்டும் என்று சொல்லுங்கள்; உதாரணமாக, “நேற்றைய பாசனத்தை நீக்கு”.
not_found:
  en: The log has no such entry, so I have removed nothing.
  hi: रिकॉर्ड में ऐसा कुछ दर्ज नहीं है, इसलिए कुछ नहीं हटाया।
  ta: பதிவேட்டில் அப்படி எதுவும் இல்லை, அதனால் எதையும் நீக்கவில்லை.
which_day:
  en: On which day was that?
  hi: यह किस दिन की बात है?
  ta: அது எந்த நாளில்?
how_much_rain:
  en: I can log that rain. Was it light, good or heavy, or how many millimetres?
  hi: मैं यह बारिश दर्ज कर देती हूँ। हल्की थी, अच्छी या भारी, या कितने मिलीमीटर?
  ta: அந்த மழையைப் பதிவு செய்கிறேன். லேசான மழையா, நல்ல மழையா, கனமழையா, அல்லது எத்தனை மில்லிமீட்டர்?
title:
  watering: {en: Watering logged, hi: सिंचाई दर्ज हो गई, ta: பாசனம் பதிவானது}
  rain: {en: Rain logged, hi: बारिश दर्ज हो गई, ta: மழை பதிவானது}
  soil_check: {en: Soil check logged, hi: मिट्टी की जाँच दर्ज हो गई, ta: மண் சோதனை பதிவானது}
  job: {en: Job logged, hi: काम दर्ज हो गया, ta: வேலை பதிவானது}
  deleted: {en: Entry removed, hi: रिकॉर्ड से हटा दिया, ta: பதிவு நீக்கப்பட்டது}
no_pump:
  en: Your pump is not set up in the app, so I cannot tell how much water {duration} gave.
  hi: ऐप में आपके पंप की जानकारी नहीं है, इसलिए {duration} में कितना पानी गया यह नहीं बता सकती।
  ta: செயலியில் மோட்டார் விவரம் இல்லாததால், {duration} ஓடியதில் எவ்வளவு தண்ணீர் பாய்ந்தது என்று தெரியவில்லை.
date_in_future:
  en: That day has not come yet, so tell me once it has happened.
  hi: वह दिन अभी आया नहीं है, हो जाए तब बताइए।
  ta: அந்த நாள் இன்னும் வரவில்லை, நடந்த பிறகு சொல்லுங்கள்.
watering_too_deep:
  en: That is more water than a field can take, so I have not logged it. Please tell me again.
  hi: इतना पानी खेत में नहीं समा सकता, इसलिए दर्ज नहीं किया। कृपया फिर से बताइए।
  ta: ஒரு வயலுக்கு இது மிக அதிகம், அதனால் பதிவு செய்யவில்லை. மீண்டும் சொல்லுங்கள்.
refused:
  en: I could not change the log. Please do it on the Irrigation tab.
  hi: रिकॉर्ड बदल नहीं पाई। कृपया इसे सिंचाई वाले पन्ने पर करें।
  ta: பதிவேட்டை மாற்ற முடியவில்லை. பாசனம் பக்கத்தில் செய்யுங்கள்.
how_long:
  en: How many hours did the pump run?
  hi: पंप कितने घंटे चला था?
  ta: மோட்டார் எத்தனை மணி நேரம் ஓடியது?
how_wet:
  en: Squeeze a fistful of soil from one hand deep. Is it dry, moist or wet?
  hi: एक हाथ नीचे की मिट्टी मुट्ठी में दबाएं। वह सूखी है, नम है या गीली?
  ta: ஒரு சாண் ஆழத்து மண்ணைப் பிடித்துப் பாருங்கள். காய்ந்திருக்கிறதா, ஈரமா, சேறா?
estimated_rain:
  en: The amount is my estimate, so tell me if you measured it.
  hi: मात्रा मेरा अंदाज़ा है; आपने नापी हो तो बताएं।
  ta: அளவு என் மதிப்பீடுதான்; அளந்திருந்தால் சொல்லுங்கள்.
nothing_to_correct:
  en: Tell me the whole entry again, with its field, day and amount, and I will put it right.
  hi: खेत, दिन और मात्रा के साथ पूरी बात दोबारा बताएं, मैं ठीक कर दूँगी।
  ta: வயல், நாள், அளவோடு முழுப் பதிவையும் மீண்டும் சொல்லுங்கள்; திருத்திவிடுகிறேன்.
many_fields: {en: '{count} of your fields', hi: 'आपके {count} खेतों', ta: 'உங்கள் {count} வயல்களின்'}
last_watering:
  en: The last watering logged at {field} is {entry} {day}.
  hi: '{field} में आखिरी बार {day} {entry} दर्ज है।'
  ta: '{field} பதிவேட்டில் கடைசியாக {day} {entry} உள்ளது.'
past_job:
  en: '{field} had {entry} {day}.'
  hi: '{field} में {day} {entry} दर्ज है।'
  ta: '{field} பதிவேட்டில் {day} {entry} உள்ளது.'
no_job:
  en: No fertilizer, spray or weeding is logged at {field} this season.
  hi: '{field} में इस सीज़न कोई खाद, छिड़काव या निराई दर्ज नहीं है।'
  ta: '{field} பதிவேட்டில் இந்தப் பருவத்தில் உரம், தெளிப்பு, களையெடுப்பு எதுவும் இல்லை.'
selected_field:
  en: We are on {field} now.
  hi: अभी {field} की बात हो रही है।
  ta: இப்போது {field} பற்றிப் பேசுகிறோம்.
what_to_change:
  en: What is the right day, field or amount?
  hi: सही दिन, खेत या मात्रा क्या है?
  ta: சரியான நாள், வயல் அல்லது அளவு என்ன?
