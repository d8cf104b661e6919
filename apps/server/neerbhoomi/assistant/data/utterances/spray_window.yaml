en: |
  Can I spray today?
  is tomorrow good for spraying
  when should I spray
  what is the best time to spray
  which day this week is safe for spraying
  is it too windy to spray
  will rain wash off my spray
  can I spray pesticide now
  should I spray in the morning or evening
  is the weather right for spraying fungicide
  is it okay to spray when it is cloudy
  it rained after I sprayed do I spray again
  how many dry hours does a spray need
  can I spray my cotton this afternoon
  give me a spray window
  is the humidity too high for spraying
  should I postpone the spraying
  can I spray weedicide tomorrow or will it rain
  can I spray while there is dew or fog
  farmer asked whether spraying can be done today
  suitable time for spray of insecticide
  asking about weather for spraying
  information regarding spraying in rainy weather
  right time of day for pesticide spraying
  can we do spray in wheat in this weather
  query about rain after spray
  spraying time in paddy
  is it safe to sprey before rain
  can I apply the pesticide before the rain
  is this evening fine to spray
  can fungicide be sprayed in hot sun
  is it a good day for spraying
  can I spray urea on the leaves today or is it too windy
  will the medicine work if it rains after two hours
  spray can be done or not in present weather
  aphids have come but it is windy can I spray now
  is it fine to spray the herbicide in this cold
  can weedicide be applied when rain is expected
  disease has appeared can I spray in the drizzle
  can spray be done at noon
  spray today?
  can I spray tomorrow morning
  is it calm enough to spray
  best hours for spraying
hi_latn: |
  aaj spray kar sakte hai kya
  kal chidkav karna theek rahega
  dawa kab chidke
  spray karne ka sahi samay kya hai
  hawa me spray kare ya nahi
  barish me dawai ka chhidkav kar sakte hain
  spray ke baad barish ho gayi to kya kare
  subah spray kare ya sham ko
  is mausam me dava dal sakte hai kya
  chhidkaw ke liye kaun sa din accha hai
  kohre me spray karna chahiye ya nahi
  abhi dawai maar du kya
  kya dhoop me dawa chidak sakte hai
  spray kab karna chahiye
  badal me spray kare ki nahi
  rog laga hai abhi barish me spray kare ya ruke
  dopahar me chidkav kar sakte hai
  thand me keetnashak spray kar sakte hain ya nahi
  aaj dawa dal du ya barish aayegi
  tej hawa me chhidkav ho sakta hai
  spray ke liye mausam thik hai
hi: |
  क्या आज छिड़काव करूँ?
  कल दवा छिड़कना ठीक रहेगा क्या
  स्प्रे करने का सही समय क्या है
  इस हफ्ते छिड़काव के लिए कौन सा दिन अच्छा है
  हवा तेज़ है दवा छिड़कूँ या नहीं
  छिड़काव के बाद बारिश तो नहीं होगी
  सुबह स्प्रे करूँ या शाम को
  क्या मौसम कीटनाशक छिड़कने लायक है
  अभी दवाई मार सकता हूँ क्या
  बारिश से दवा धुल तो नहीं जाएगी
  कपास में स्प्रे कब करूँ
  क्या आज छिड़काव कर सकते हैं
  आज शाम को दवा डालना सही रहेगा
  छिड़काव किस समय करना चाहिए
  कीड़े लगे हैं पर बादल हैं क्या छिड़काव कर सकता हूँ
  कल सुबह दवा छिड़क दूँ क्या
  ओस में स्प्रे करना ठीक है
  दवा छिड़कने के कितने घंटे बाद तक बारिश नहीं होनी चाहिए
  तेज धूप में दवा मारना सही है क्या
  छिड़काव के लिए मौसम ठीक है
ta: |
  இன்று மருந்து தெளிக்கலாமா?
  நாளைக்கு மருந்து அடிக்கலாமா
  மருந்து தெளிக்க ஏற்ற நேரம் எது
  இந்த வாரம் எந்த நாள் தெளிக்க நல்லது
  காற்று அதிகமாக இருக்கு மருந்து அடிக்கலாமா
  தெளித்த பிறகு மழை வந்தால் என்ன செய்வது
  காலையில் தெளிக்கவா மாலையில் தெளிக்கவா
  பூச்சிக்கொல்லி தெளிக்க வானிலை சரியாக இருக்கிறதா
  இப்போ ஸ்ப்ரே பண்ணலாமா
  நெல்லுக்கு எப்போது மருந்து தெளிக்கலாம்
  மாலையில் மருந்து அடித்தால் நல்லதா
  மழை வரும் முன் தெளிக்கலாமா
  எந்த நேரத்தில் மருந்து அடிக்க வேண்டும்
  பூச்சி இருக்கு ஆனால் மேகமாக இருக்கு இன்று தெளிக்கலாமா
  களைக்கொல்லி நாளை அடிக்கலாமா
  பனியில் மருந்து தெளிக்கலாமா
  மருந்து அடிச்சா மழையில் கழுவிடுமா
  வெயிலில் மருந்து அடிக்கலாமா
  ஸ்ப்ரேக்கு காத்து சரியா இருக்கா
ta_latn: |
  innaiku marundhu adikkalama
  naalaikku spray pannalama
  marunthu thelikka nalla neram edhu
  kaathula marundhu adikkalaama
  eppo spray pannanum
  mazhai varum pothu marunthu thelikkalama
  kaalaila adikkava saayangalam adikkava
  spray panna weather ok va
  marundhu eppo adikkanum
  saayangalam marundhu adikkalaama
  adicha marundhu mazhaila poiduma
