# What a well-managed crop gives. These are not forecasts for a field.
- kinds: [harvest.yield]
  crops: [wheat]
  text:
    en: A well-managed crop of wheat usually gives 18 to 24 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में गेहूं की पैदावार आम तौर पर 18 से 24 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கோதுமையில் ஏக்கருக்கு 18 முதல் 24 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [rice]
  text:
    en: A well-managed crop of paddy usually gives 20 to 30 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में धान की पैदावार आम तौर पर 20 से 30 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் நெல்லில் ஏக்கருக்கு 20 முதல் 30 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [barley]
  text:
    en: A well-managed crop of barley usually gives 14 to 20 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में जौ की पैदावार आम तौर पर 14 से 20 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் பார்லியில் ஏக்கருக்கு 14 முதல் 20 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [maize]
  text:
    en: A well-managed crop of maize usually gives 20 to 30 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में मक्का की पैदावार आम तौर पर 20 से 30 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் மக்காச்சோளத்தில் ஏக்கருக்கு 20 முதல் 30 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [pearl_millet]
  text:
    en: A well-managed crop of pearl millet usually gives 8 to 14 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में बाजरे की पैदावार आम तौर पर 8 से 14 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கம்பில் ஏக்கருக்கு 8 முதல் 14 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [sorghum]
  text:
    en: A well-managed crop of sorghum usually gives 8 to 14 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में ज्वार की पैदावार आम तौर पर 8 से 14 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் சோளத்தில் ஏக்கருக்கு 8 முதல் 14 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [finger_millet]
  text:
    en: A well-managed crop of finger millet usually gives 8 to 14 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में रागी की पैदावार आम तौर पर 8 से 14 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கேழ்வரகில் ஏக்கருக்கு 8 முதல் 14 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [mustard]
  text:
    en: A well-managed crop of mustard usually gives 6 to 10 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में सरसों की पैदावार आम तौर पर 6 से 10 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கடுகில் ஏக்கருக்கு 6 முதல் 10 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [chickpea]
  text:
    en: A well-managed crop of chickpea usually gives 6 to 9 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में चने की पैदावार आम तौर पर 6 से 9 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கொண்டைக்கடலையில் ஏக்கருக்கு 6 முதல் 9 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [green_gram]
  text:
    en: A well-managed crop of green gram usually gives 3 to 5 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में मूंग की पैदावार आम तौर पर 3 से 5 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் பாசிப்பயறில் ஏக்கருக்கு 3 முதல் 5 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [black_gram]
  text:
    en: A well-managed crop of black gram usually gives 3 to 5 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में उड़द की पैदावार आम तौर पर 3 से 5 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் உளுந்தில் ஏக்கருக்கு 3 முதல் 5 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [pigeon_pea]
  text:
    en: A well-managed crop of pigeon pea usually gives 5 to 8 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में अरहर की पैदावार आम तौर पर 5 से 8 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் துவரையில் ஏக்கருக்கு 5 முதல் 8 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [lentil]
  text:
    en: A well-managed crop of lentil usually gives 4 to 6 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में मसूर की पैदावार आम तौर पर 4 से 6 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் மசூரில் ஏக்கருக்கு 4 முதல் 6 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [soybean]
  text:
    en: A well-managed crop of soybean usually gives 6 to 10 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में सोयाबीन की पैदावार आम तौर पर 6 से 10 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் சோயாவில் ஏக்கருக்கு 6 முதல் 10 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [groundnut]
  text:
    en: A well-managed crop of groundnut usually gives 8 to 12 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में मूंगफली की पैदावार आम तौर पर 8 से 12 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் நிலக்கடலையில் ஏக்கருக்கு 8 முதல் 12 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [sesame]
  text:
    en: A well-managed crop of sesame usually gives 2 to 3 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में तिल की पैदावार आम तौर पर 2 से 3 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் எள்ளில் ஏக்கருக்கு 2 முதல் 3 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [cotton]
  text:
    en: A well-managed crop of cotton usually gives 6 to 12 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में कपास की पैदावार आम तौर पर 6 से 12 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் பருத்தியில் ஏக்கருக்கு 6 முதல் 12 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [sugarcane]
  text:
    en: A well-managed crop of sugarcane usually gives 300 to 450 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में गन्ने की पैदावार आम तौर पर 300 से 450 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கரும்பில் ஏக்கருக்கு 300 முதல் 450 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [potato]
  text:
    en: A well-managed crop of potato usually gives 100 to 150 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में आलू की पैदावार आम तौर पर 100 से 150 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் உருளைக்கிழங்கில் ஏக்கருக்கு 100 முதல் 150 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [onion]
  text:
    en: A well-managed crop of onion usually gives 100 to 140 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में प्याज़ की पैदावार आम तौर पर 100 से 140 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் வெங்காயத்தில் ஏக்கருக்கு 100 முதல் 140 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [garlic]
  text:
    en: A well-managed crop of garlic usually gives 30 to 50 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में लहसुन की पैदावार आम तौर पर 30 से 50 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் பூண்டில் ஏக்கருக்கு 30 முதல் 50 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [tomato]
  text:
    en: A well-managed crop of tomato usually gives 120 to 300 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में टमाटर की पैदावार आम तौर पर 120 से 300 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் தக்காளியில் ஏக்கருக்கு 120 முதல் 300 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [brinjal]
  text:
    en: A well-managed crop of brinjal usually gives 100 to 200 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में बैंगन की पैदावार आम तौर पर 100 से 200 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் கத்தரியில் ஏக்கருக்கு 100 முதல் 200 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]

- kinds: [harvest.yield]
  crops: [okra]
  text:
    en: A well-managed crop of okra usually gives 40 to 60 quintals an acre. Late sowing or a shortage of water lowers that.
    hi: अच्छी देखभाल में भिंडी की पैदावार आम तौर पर 40 से 60 क्विंटल प्रति एकड़ होती है। देर की बुवाई या पानी की कमी से यह घटती है।
    ta: நல்ல பராமரிப்பில் வெண்டையில் ஏக்கருக்கு 40 முதல் 60 குவிண்டால் கிடைக்கும். தாமத விதைப்போ நீர்ப் பற்றாக்குறையோ இதைக் குறைக்கும்.
  sources: [model_written]
