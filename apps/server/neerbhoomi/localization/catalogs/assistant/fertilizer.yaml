title:
  en: Fertilizer for {crop}
  hi: '{crop} के लिए खाद'
  ta: '{crop} பயிருக்கு உரம்'
area: {en: '{area} of {crop}', hi: '{area} {crop} में', ta: '{area} {crop} பயிருக்கு'}
plant: {en: 'each {crop} plant', hi: '{crop} के हर पौधे में', ta: 'ஒவ்வொரு {crop} செடிக்கும்'}
timing:
  start: {en: at planting, hi: बुवाई या रोपाई पर, ta: அடியுரமாக}
  day: {en: 'on day {day}', hi: '{day} दिन पर', ta: '{day} நாளில்'}
  month: {en: 'in {month}', hi: '{month} में', ta: '{month} மாதத்தில்'}
nothing:
  en: nothing more
  hi: कुछ और नहीं
  ta: கூடுதலாக எதுவும் இல்லை
finished:
  en: '{field} is past those days, so it needs no more.'
  hi: '{field} में ये दिन निकल चुके हैं, इसलिए अब न डालें।'
  ta: '{field} அந்த நாட்களைக் கடந்துவிட்டதால் இனி வேண்டாம்.'
too_old:
  en: At that age, more fertilizer does little good. The last dose for {crop} is due {timing}.
  hi: इस उम्र में और खाद से खास फायदा नहीं होता। {crop} में आखिरी खाद {timing} दी जाती है।
  ta: இந்த வயதில் மேலும் உரம் இட்டால் பெரிய பலன் இல்லை. {crop} பயிருக்குக் கடைசி உரம் {timing} இட வேண்டும்.
season:
  en: A whole season takes {products} for {target}.
  hi: 'पूरे सीज़न में {target} {products} लगता है।'
  ta: 'பருவம் முழுவதும் {target} {products} தேவை.'
at_stage:
  en: Give {target} {products} {timing}.
  hi: '{target} {timing} {products} डालें।'
  ta: '{target} {timing} {products} இடுங்கள்.'
total:
  en: Give {target} {products} in all.
  hi: '{target} कुल {products} डालें।'
  ta: '{target} மொத்தம் {products} இடுங்கள்.'
splits:
  en: Split it {timing}.
  hi: इसे बाँटकर {timing} दें।
  ta: இதை {timing} பிரித்து இடுங்கள்.
many_splits:
  en: The card shows how to split it.
  hi: कब कितना देना है, यह कार्ड पर है।
  ta: எப்போது எவ்வளவு என்பது அட்டையில் உள்ளது.
basis:
  en: This is the general recommendation with DAP's nitrogen counted, and a soil test overrides it.
  hi: यह सामान्य सिफ़ारिश है जिसमें डीएपी की नाइट्रोजन गिनी गई है; मिट्टी की जाँच हो तो उसे मानें।
  ta: இது டிஏபியின் தழைச்சத்தையும் கணக்கிட்ட பொதுப் பரிந்துரை; மண் பரிசோதனை முடிவு இருந்தால் அதைப் பின்பற்றுங்கள்.
shortage:
  en: For the nitrogen shortage, spread {weight} of urea over {area}, on moist soil.
  hi: नाइट्रोजन की कमी के लिए {area} में {weight} यूरिया नम मिट्टी पर डालें।
  ta: தழைச்சத்துக் குறைவுக்கு {area} பரப்பில் {weight} யூரியாவை ஈர மண்ணில் இடுங்கள்.
shortage_check:
  en: Do so only if the old leaves are yellow all over.
  hi: तभी डालें जब नीचे की पुरानी पत्तियाँ पूरी पीली हों।
  ta: பழைய இலைகள் முழுவதும் மஞ்சளாக இருந்தால் மட்டும் இடுங்கள்.
super_phosphate:
  en: Give {target} {weight} of super phosphate at planting, in place of DAP.
  hi: '{target} डीएपी की जगह बुवाई या रोपाई पर {weight} सुपर फॉस्फेट डालें।'
  ta: '{target} டிஏபிக்குப் பதில் அடியுரமாக {weight} சூப்பர் பாஸ்பேட் இடுங்கள்.'
